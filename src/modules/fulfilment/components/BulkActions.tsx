import PackageCheck from 'lucide-react-native/icons/package-check';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Queue } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import { markAllDeliveredCall, startProductionCall } from '../../../../domain/shipments/contracts';
import { countOf, dotted } from '../../../../domain/words';
import { BatchDialog, Button, Row, Scroller, Txt } from '../../../common/ui';
import { AddressesButton, PaperButtons } from './PaperButtons';

interface Props {
  queue: Queue;
  /** Those that are ticked. */
  orders: Order[];
  onStarted: () => void;
}

export function BulkActions({ queue, orders, onStarted }: Props): ReactElement {
  const [asking, setAsking] = useState<'produce' | 'deliver' | null>(null);
  const [askedFor, setAskedFor] = useState(0);
  const counted = countOf(orders.length, 'order');
  const tasks = orders.map(({ id, number, locationName, userName }) => ({
    id,
    title: `Order ${number}`,
    subtitle: dotted(locationName, userName),
    input: { orderId: id },
  }));

  const buttons = (
    <Row role="toolbar" aria-label="Selected orders" gap="sm">
      {queue === 'toProduce' && (
        <Button
          label="Start production"
          icon={Printer}
          small
          online
          onPress={() => {
            setAskedFor(orders.length);
            setAsking('produce');
          }}
        />
      )}
      {queue === 'inTransit' ? (
        <Button
          label="Mark delivered"
          icon={PackageCheck}
          small
          online
          onPress={() => setAsking('deliver')}
        />
      ) : (
        <PaperButtons orders={orders} small />
      )}
      {queue === 'inProduction' && <AddressesButton orders={orders} small />}
    </Row>
  );

  return (
    <>
      {orders.length > 0 && (
        <Scroller horizontal showsHorizontalScrollIndicator={false} style={styles.line}>
          {buttons}
        </Scroller>
      )}
      {asking === 'produce' && (
        <BatchDialog
          title="Start production"
          submitLabel={`Start ${counted}`}
          contract={startProductionCall}
          tasks={tasks}
          describe={() => 'In production'}
          onClose={() => {
            setAsking(null);
            // Those that were started have left this queue.
            if (orders.length < askedFor) onStarted();
          }}
        >
          <Txt>An order in production can no longer be cancelled.</Txt>
        </BatchDialog>
      )}
      {asking === 'deliver' && (
        <BatchDialog
          title="Mark delivered"
          submitLabel={`Mark ${counted} delivered`}
          contract={markAllDeliveredCall}
          tasks={tasks}
          describe={({ status }) => (status === 'delivered' ? 'Delivered' : 'Arrived')}
          onClose={() => setAsking(null)}
        >
          <Txt>Every shipment of theirs that is on its way is recorded as arrived.</Txt>
        </BatchDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 0, flexShrink: 0 } });
