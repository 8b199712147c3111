import type { Destination, Order } from '../../../../domain/orders/order';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { watchDestination, watchShipments, watchShipmentsTo } from '../services/shipmentQueries';

export function useShipments(order: Order): Live<Shipment[]> {
  return useLive(['shipments', order.id], watchShipments(order));
}

export function useShipmentsTo(order: Order, locationId: string): Live<Shipment[]> {
  return useLive(['shipments', order.id, locationId], watchShipmentsTo(order, locationId));
}

export function useDestination(order: Order, locationId: string): Live<Destination | null> {
  return useLive(['destination', order.id, locationId], watchDestination(order, locationId));
}
