import type { Destination, Order } from '../../../../domain/orders/order';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { watchDestination, watchShipments } from '../services/shipmentQueries';

export function useShipments(order: Order): Live<Shipment[]> {
  return useLive(['shipments', order.id], watchShipments(order));
}

export function useDestination(order: Order, locationId: string | null): Live<Destination | null> {
  const source = locationId ? watchDestination(order, locationId) : null;
  return useLive(['destination', order.id, locationId], source);
}
