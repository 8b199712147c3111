import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { invalidField, Refusal } from '../../../domain/calls/refusal';
import { locationLabel } from '../../../domain/locations/location';
import type { Destination, LineQuantities, Order, Tracking } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import {
  addQuantities,
  isOwedAnything,
  leftToShip,
  linesWith,
  trackingLabel,
  unitsOf,
  type Shipment,
} from '../../../domain/shipments/shipment';
import { countOf, formatCount } from '../../../domain/words';
import type { Work } from '../common/work';
import { recordOnOrder, writeOrder } from '../orders/orderStore';
import { changeStockOfLines, type Items } from '../stock/orderStock';
import { writeDestination } from './destinationStore';

export const STORES_SHIPPED = 'order.storesShipped';

const MOST_NAMED = 3;

export interface Parcel extends Tracking {
  /** As read in this transaction, and different for each parcel. */
  destination: Destination;
  /** Null ships all that is left. */
  quantities: LineQuantities | null;
}

function quantitiesToShip(destination: Destination, asked: LineQuantities | null): LineQuantities {
  const left = leftToShip(destination);
  if (isEmpty(left)) throw new Refusal('wrongState', 'Everything has been shipped already');
  const quantities = pickBy(asked ?? left, qty => qty > 0);
  if (isEmpty(quantities)) throw invalidField('quantities', 'Ship at least one piece');
  for (const [lineId, qty] of Object.entries(quantities)) {
    const most = unitsOf(left, lineId);
    if (qty > most)
      throw invalidField(`quantities.${lineId}`, `Only ${formatCount(most)} left to ship`);
  }
  return quantities;
}

/** Creates a shipment and notes it on its destination. The caller writes stock and the order. */
export function createShipment(
  work: Work,
  order: Order,
  destination: Destination,
  given: Tracking & Pick<Shipment, 'quantities' | 'replacement' | 'dispatchId'>,
): Shipment {
  const ref = work.org.shipments.doc();
  const shipment = {
    ...given,
    id: ref.id,
    orderId: order.id,
    orderNumber: order.number,
    departmentId: order.departmentId,
    departmentName: order.departmentName,
    locationId: destination.id,
    locationName: locationLabel(destination.address),
    corrected: false,
    shippedAt: work.now,
    deliveredAt: null,
  };
  work.tx.create(ref, shipment);
  const { id, carrier, trackingNumber } = shipment;
  writeDestination(work, order, {
    ...destination,
    inTransit: [...destination.inTransit, { id, carrier, trackingNumber }],
  });
  return shipment;
}

/** Ships to one or many of an order's destinations. It reads nothing: `items` holds the reserved lines'. */
export function sendParcels(
  work: Work,
  before: Order,
  parcels: Parcel[],
  items: Items,
): { order: Order; shipments: Shipment[]; items: Items } {
  requireMove(before, 'ship');
  const dispatchId = work.org.shipments.doc().id;
  let completed = 0;
  const shipments = parcels.map(({ destination: was, carrier, trackingNumber, ...parcel }) => {
    const quantities = quantitiesToShip(was, parcel.quantities);
    const destination = { ...was, shipped: addQuantities(was.shipped, quantities) };
    if (!isOwedAnything(destination)) completed++;
    return createShipment(work, before, destination, {
      carrier,
      trackingNumber,
      quantities,
      dispatchId,
      replacement: false,
    });
  });
  const last = shipments.at(-1);
  if (!last) return { order: before, shipments, items };

  if (before.campaign) {
    const title = `Shipped to ${countOf(shipments.length, 'store')}`;
    const named = shipments.length > MOST_NAMED ? [] : shipments;
    const detail = named.map(shipment => shipment.locationName).join(', ');
    recordOnOrder(work, before, { type: STORES_SHIPPED, title, detail, refId: dispatchId });
  } else {
    const title = completed > 0 ? 'Shipped' : 'Partly shipped';
    const detail = trackingLabel(last);
    recordOnOrder(work, before, { type: 'order.shipped', title, detail, refId: last.id });
  }
  const units = shipments.map(shipment => shipment.quantities).reduce(addQuantities);
  const fromStock = linesWith(before, units).filter(line => line.reserved);
  const change = { kind: 'ship', reason: 'Shipped', order: before } as const;
  const itemsAfter = changeStockOfLines(work, items, fromStock, change);

  const order: Order = {
    ...before,
    status: 'shipped',
    openDestinations: before.openDestinations - completed,
    shipmentsInTransit: before.shipmentsInTransit + shipments.length,
    latestTracking: { carrier: last.carrier, trackingNumber: last.trackingNumber },
  };
  writeOrder(work, before, order);
  return { order, shipments, items: itemsAfter };
}
