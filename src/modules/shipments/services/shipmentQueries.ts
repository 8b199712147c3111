import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import type { Destination, Order } from '../../../../domain/orders/order';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import { mapSource, type Source } from '../../../common/api/source';

const LATEST_OF_A_CAMPAIGN = 3;

function shipmentsOf({ id, orgId }: Order): Query<Shipment> {
  return query(orgCollection<Shipment>(orgId, 'shipments'), where('orderId', '==', id));
}

function oldestFirst(shipments: Query<Shipment>): Source<Shipment[]> {
  return mapSource(watchList(shipments), rows => sortBy(rows, row => row.shippedAt));
}

/** Of a campaign's thousands, only the latest few. */
export function watchShipments(order: Order): Source<Shipment[]> {
  if (!order.campaign) return oldestFirst(shipmentsOf(order));
  return watchList(
    query(shipmentsOf(order), orderBy('shippedAt', 'desc'), limit(LATEST_OF_A_CAMPAIGN)),
  );
}

export function watchShipmentsTo(order: Order, locationId: string): Source<Shipment[]> {
  return oldestFirst(query(shipmentsOf(order), where('locationId', '==', locationId)));
}

export function watchDestination(
  { id, orgId }: Order,
  locationId: string,
): Source<Destination | null> {
  return watchDoc(orgCollection<Destination>(orgId, `orders/${id}/destinations`), locationId);
}
