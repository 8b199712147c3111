import type { ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { Loaded } from '../../../common/ui';
import { useShipments } from '../hooks/useShipments';
import { ShipmentPanel } from './ShipmentPanel';

function ShipmentList({ order }: { order: Order }): ReactElement {
  return (
    <Loaded from={useShipments(order)} skeleton={{ rows: 1, height: 96 }}>
      {shipments =>
        shipments.map(shipment => (
          <ShipmentPanel key={shipment.id} order={order} shipment={shipment} />
        ))
      }
    </Loaded>
  );
}

export function OrderShipments({ order }: { order: Order }): ReactElement | null {
  return order.latestTracking && <ShipmentList order={order} />;
}
