import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { spendOf } from '../../../../domain/orders/spend';
import { orderSheet, sortableRange } from '../../../../domain/reports/exports';
import { formatRange } from '../../../../domain/reports/range';
import type { Table } from '../../../../domain/spreadsheets/table';
import { formatRecentDay } from '../../../../domain/time/format';
import { countOf, formatCount } from '../../../../domain/words';
import { useNow } from '../../../common/hooks/useNow';
import { useScreens } from '../../../common/hooks/useScreens';
import { Page } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { ExportButton } from '../../spreadsheets/components/ExportButton';
import { GroupedTable } from '../components/GroupedTable';
import type { TableColumn } from '../components/TableRow';
import { statusCell } from '../components/trackingColumns';
import { NothingOrdered } from '../components/NothingOrdered';
import { useOrdersBehind, useRange } from '../hooks/useReports';
import { readForExport } from '../services/readForExport';
import { ordersBehindSchema, type OrdersBehindParams } from '../services/reportParams';
import { ordersBehind } from '../services/reportQueries';

function columnsFor({ by, id }: OrdersBehindParams): TableColumn<Order>[] {
  const unitsIn = ({ lines }: Order): number =>
    sumBy(lines, line => (by !== 'item' || line.itemId === id ? line.qty : 0));
  return [
    {
      title: 'Order',
      weight: 3,
      cell: order => ({ text: `Order ${order.number}`, note: order.userName }),
    },
    {
      title: 'For',
      weight: 4,
      cell: order => ({ text: order.locationName, note: order.departmentName }),
    },
    { title: 'Status', weight: 2.2, cell: statusCell },
    {
      title: by === 'item' ? 'Units of this item' : 'Units ordered',
      weight: 2,
      figures: true,
      cell: order => ({ text: formatCount(unitsIn(order)) }),
    },
    {
      title: 'Whole order',
      weight: 2.4,
      figures: true,
      cell: order => ({
        text: formatAmount(spendOf(order).spent, order.currency),
        note:
          order.credited > 0
            ? `after ${formatAmount(order.credited, order.currency)} credit`
            : undefined,
      }),
    },
  ];
}

/** The orders that one bar or row of a report counts. */
export function OrdersBehindScreen(given: ScreenParams['OrdersBehind']): ReactElement {
  const params = ordersBehindSchema.parse(given);
  const { organisation } = useMembership();
  const { open } = useScreens();
  const today = useToday();
  const now = useNow();
  const range = useRange(params);
  const table = async (): Promise<Table> => {
    const orders = await readForExport(ordersBehind(organisation.id, range, params));
    return orderSheet(`Orders ${sortableRange(range)}`, orders, organisation, now);
  };
  return (
    <Page
      title={params.name || 'Orders'}
      subtitle={formatRange(range)}
      back
      actions={<ExportButton table={table} />}
    >
      <GroupedTable
        label="Orders"
        list={useOrdersBehind(range, params)}
        columns={columnsFor(params)}
        groupOf={order => formatRecentDay(order.day, today)}
        summarise={orders => countOf(orders.length, 'order')}
        onPress={order => open('Order', { orderId: order.id })}
        empty={<NothingOrdered />}
      />
    </Page>
  );
}
