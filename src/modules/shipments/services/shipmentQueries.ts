import { query, where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import type { Destination, Order } from '../../../../domain/orders/order';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import { mapSource, type Source } from '../../../common/api/source';

export function watchShipments({ id, orgId }: Order): Source<Shipment[]> {
  const shipments = query(orgCollection<Shipment>(orgId, 'shipments'), where('orderId', '==', id));
  return mapSource(watchList(shipments), rows => sortBy(rows, row => row.shippedAt));
}

export function watchDestination(
  { id, orgId }: Order,
  locationId: string,
): Source<Destination | null> {
  return watchDoc(orgCollection<Destination>(orgId, `orders/${id}/destinations`), locationId);
}
