import type { Order } from '../../../../domain/orders/order';
import { ORDER_STATUS_NAMES } from '../../../../domain/orders/status';
import type { Instant } from '../../../../domain/records';
import {
  daysElapsed,
  daysInState,
  daysLate,
  OPEN_STATUSES,
} from '../../../../domain/reports/tracking';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { dayOf } from '../../../../domain/time/calendar';
import { formatShortDay } from '../../../../domain/time/format';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { StatusPill } from '../../orders/components/StatusPill';
import type { ViewProps } from '../services/reportParams';
import { DaysInStates } from './DaysInStates';
import type { Cell, TableColumn } from './TableRow';

interface Setting {
  group: ViewProps['group'];
  now: Instant;
  timeZone: string;
}

/** Whichever of the two the rows are not grouped by. */
const OTHER_NAME = { department: 'locationName', location: 'departmentName' } as const;

export function statusCell({ status }: Order): Cell {
  return { text: ORDER_STATUS_NAMES[status], shown: <StatusPill status={status} /> };
}

function staysCell(order: Order, now: Instant): Cell {
  const stays = OPEN_STATUSES.map(status => ({
    status,
    days: daysInState(order, status, now),
    ongoing: status === order.status,
  }));
  const spoken = stays.map(
    ({ status, days }) => days !== null && `${ORDER_STATUS_NAMES[status]} ${formatCount(days)}`,
  );
  return { text: dotted(...spoken), shown: <DaysInStates stays={stays} /> };
}

export function orderColumns({ group, now, timeZone }: Setting): TableColumn<Order>[] {
  const today = dayOf(now, timeZone);
  return [
    {
      title: 'Order',
      weight: 3.8,
      cell: order => ({
        text: `Order ${order.number}`,
        note: order[OTHER_NAME[group]],
      }),
    },
    {
      title: 'Status',
      weight: 3.4,
      cell: order => ({ ...statusCell(order), note: `Placed ${formatShortDay(order.day, today)}` }),
    },
    {
      title: 'Needed by',
      weight: 2.1,
      cell(order) {
        if (order.neededBy === null) return null;
        const late = daysLate(order, now, timeZone);
        const warning = late > 0 ? `${countOf(late, 'day')} late` : undefined;
        return { text: formatShortDay(order.neededBy, today), warning };
      },
    },
    { title: 'Days in each state', weight: 6.6, broad: true, cell: order => staysCell(order, now) },
  ];
}

export function shipmentColumns({ group, now, timeZone }: Setting): TableColumn<Shipment>[] {
  const today = dayOf(now, timeZone);
  const day = (at: Instant | null): Cell | null =>
    at === null ? null : { text: formatShortDay(dayOf(at, timeZone), today) };
  return [
    {
      title: 'Order',
      weight: 4,
      cell: each => ({ text: `Order ${each.orderNumber}`, note: each[OTHER_NAME[group]] }),
    },
    {
      title: 'Status',
      weight: 2.5,
      cell: ({ deliveredAt }) =>
        deliveredAt === null
          ? { text: 'On its way', mood: 'info' }
          : { text: 'Delivered', mood: 'good' },
    },
    { title: 'Sent', weight: 2.6, cell: each => day(each.shippedAt) },
    { title: 'Arrived', weight: 2.6, cell: each => day(each.deliveredAt) },
    {
      title: 'Days',
      weight: 1.2,
      cell: each => ({ text: formatCount(daysElapsed(each.shippedAt, each.deliveredAt ?? now)) }),
    },
  ];
}
