import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { hasMoreToShip } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import { canMove } from '../../../../domain/orders/status';
import { awaitsPayment } from '../../../../domain/payments/cardState';
import { Button } from '../../../common/ui';
import { OrderPapers } from '../../fulfilment/components/OrderPapers';
import { AddShipmentDialog } from './AddShipmentDialog';
import { StartProductionDialog } from './StartProductionDialog';

/** An admin's next step for an order. */
export function FulfilmentActions({ order }: { order: Order }): ReactElement {
  const [open, setOpen] = useState<'produce' | 'ship' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      {hasMoreToShip(order) && <OrderPapers order={order} />}
      {canMove(order, 'produce') && (
        <Button
          label="Start production"
          icon={Printer}
          grow
          online
          disabled={awaitsPayment(order)}
          onPress={() => setOpen('produce')}
        />
      )}
      {canMove(order, 'ship') && order.openDestinations > 0 && (
        <Button label="Add shipment" icon={Truck} grow online onPress={() => setOpen('ship')} />
      )}
      {open === 'produce' && <StartProductionDialog order={order} onClose={close} />}
      {open === 'ship' && <AddShipmentDialog order={order} onClose={close} />}
    </>
  );
}
