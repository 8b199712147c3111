import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tracking } from '../../../../domain/orders/order';
import { orderSheet, shipmentSheet, sortableRange } from '../../../../domain/reports/exports';
import { daysLate } from '../../../../domain/reports/tracking';
import type { Table } from '../../../../domain/spreadsheets/table';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useNow } from '../../../common/hooks/useNow';
import { useScreens } from '../../../common/hooks/useScreens';
import { Chips, Column, optionsOf, StateMessage } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { TrackingLink } from '../../shipments/components/TrackingLink';
import { ExportButton } from '../../spreadsheets/components/ExportButton';
import { useTrackedOrders, useTrackedShipments } from '../hooks/useReports';
import { readForExport } from '../services/readForExport';
import { GROUP_NAMES, TRACKED_NAMES, type ViewProps } from '../services/reportParams';
import { trackedOrders, trackedShipments } from '../services/reportQueries';
import { GroupedTable } from './GroupedTable';
import { orderColumns, shipmentColumns } from './trackingColumns';

const EMPTY_WORDS: Record<ViewProps['tracked'], { title: string; advice: string }> = {
  orders: { title: 'No orders in these dates', advice: 'Try a longer range.' },
  shipments: { title: 'Nothing shipped in these dates', advice: 'Try a longer range.' },
  open: { title: 'No open orders', advice: 'Orders are listed here until they are delivered.' },
  late: {
    title: 'Nothing is late',
    advice: 'Open orders are listed here once they pass their needed-by date.',
  },
};

/** The key stops a recycled row from showing another link's failure. */
function linkTo(tracking: Tracking | null): ReactElement | null {
  return (
    tracking && <TrackingLink key={tracking.trackingNumber} tracking={tracking} kind="small" />
  );
}

function OrdersTracked(props: ViewProps): ReactElement {
  const { group, tracked } = props;
  const { timeZone } = useMembership().organisation;
  const { open } = useScreens();
  const now = useNow();
  return (
    <GroupedTable
      label="Orders"
      list={useTrackedOrders(props)}
      columns={orderColumns({ group, now, timeZone })}
      aside={{ title: 'Latest shipment', control: order => linkTo(order.latestTracking) }}
      groupOf={order => order[`${group}Name`]}
      summarise={orders => {
        const late = orders.filter(order => daysLate(order, now, timeZone) > 0).length;
        return dotted(countOf(orders.length, 'order'), late > 0 && `${formatCount(late)} late`);
      }}
      onPress={order => open('Order', { orderId: order.id })}
      empty={<StateMessage icon={Truck} {...EMPTY_WORDS[tracked]} />}
    />
  );
}

function ShipmentsTracked(props: ViewProps): ReactElement {
  const { group } = props;
  const { timeZone } = useMembership().organisation;
  const { open } = useScreens();
  return (
    <GroupedTable
      label="Shipments"
      list={useTrackedShipments(props)}
      columns={shipmentColumns({ group, now: useNow(), timeZone })}
      aside={{ title: 'Tracking', control: linkTo }}
      groupOf={shipment => shipment[`${group}Name`]}
      summarise={shipments => countOf(shipments.length, 'shipment')}
      onPress={({ orderId }) => open('Order', { orderId })}
      empty={<StateMessage icon={Truck} {...EMPTY_WORDS.shipments} />}
    />
  );
}

export function TrackingView(props: ViewProps): ReactElement {
  const { setParams } = useScreens();
  const { narrow } = useLayout();
  return (
    <>
      <Column gap="sm" style={!narrow && styles.sideBySide}>
        <Chips
          label="Show"
          scrolls
          options={optionsOf(TRACKED_NAMES)}
          value={props.tracked}
          onChange={tracked => setParams({ tracked })}
        />
        <Chips
          label="Group"
          options={optionsOf(GROUP_NAMES)}
          value={props.group}
          onChange={group => setParams({ group })}
        />
      </Column>
      {props.tracked === 'shipments' ? (
        <ShipmentsTracked {...props} />
      ) : (
        <OrdersTracked {...props} />
      )}
    </>
  );
}

export function TrackingExport(props: ViewProps): ReactElement {
  const { range, tracked } = props;
  const { organisation } = useMembership();
  const today = useToday();
  const now = useNow();
  const table = async (): Promise<Table> => {
    if (tracked === 'shipments') {
      const shipments = await readForExport(trackedShipments(organisation, props));
      return shipmentSheet(range, shipments, organisation, now);
    }
    const name =
      tracked === 'orders' ? `Orders ${sortableRange(range)}` : `Orders ${tracked} ${today}`;
    const orders = await readForExport(trackedOrders(organisation.id, props, today));
    return orderSheet(name, orders, organisation, now);
  };
  return <ExportButton table={table} />;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
