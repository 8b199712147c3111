import partition from 'lodash/partition';
import { Refusal } from '../../../domain/calls/refusal';
import type { OrderOutcome } from '../../../domain/orders/contracts';
import type { Destination, Order } from '../../../domain/orders/order';
import type { markAllDeliveredCall, markDeliveredCall } from '../../../domain/shipments/contracts';
import {
  deliveredIfComplete,
  trackingLabel,
  type Shipment,
} from '../../../domain/shipments/shipment';
import { countOf } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { outcomeOf, readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';
import { recordOnStore } from '../rollout/shareStore';
import { readDestination, writeDestination } from './destinationStore';
import { defineSweep } from './sweep';

export interface Delivery {
  shipment: Shipment;
  order: Order;
  destination: Destination;
}

export async function readDelivery(work: Work, shipmentId: string): Promise<Delivery> {
  const shipment = found(await work.tx.get(work.org.shipments.doc(shipmentId)), 'shipment');
  const [order, destination] = await Promise.all([
    readOrder(work, shipment.orderId),
    readDestination(work, shipment.orderId, shipment.locationId),
  ]);
  return { shipment, order, destination };
}

/** Without a `shipmentId`, everything on its way to the destinations arrives. */
function arrive(
  work: Work,
  before: Order,
  destinations: Destination[],
  shipmentId: string | null,
): Order {
  const arrivals = destinations.flatMap(destination => {
    const [arrived, inTransit] = partition(
      destination.inTransit,
      ({ id }) => shipmentId === null || id === shipmentId,
    );
    if (arrived.length > 0) writeDestination(work, before, { ...destination, inTransit });
    return arrived.map(parcel => ({ ...parcel, destination }));
  });
  const [first] = arrivals;
  if (!first) return before;
  for (const { id } of arrivals)
    work.tx.update(work.org.shipments.doc(id), { deliveredAt: work.now });

  const order = deliveredIfComplete({
    ...before,
    shipmentsInTransit: before.shipmentsInTransit - arrivals.length,
  });
  const completes = order.status !== before.status;
  const alone = arrivals.length === 1;
  const arrival = {
    type: 'order.shipmentArrived',
    title: completes ? 'Delivered' : `${alone ? 'Shipment' : 'Shipments'} arrived`,
    detail: alone ? trackingLabel(first) : countOf(arrivals.length, 'shipment'),
    refId: alone ? first.id : null,
  } as const;
  if (order.campaign && alone && !completes) recordOnStore(work, order, first.destination, arrival);
  else recordOnOrder(work, order, arrival);
  writeOrder(work, before, order);
  return order;
}

export function recordArrival(
  work: Work,
  { shipment, order, destination }: Delivery,
): OrderOutcome {
  if (shipment.deliveredAt !== null) {
    throw new Refusal('wrongState', 'This shipment is already marked delivered');
  }
  return outcomeOf(arrive(work, order, [destination], shipment.id));
}

export const markDelivered: Handler<typeof markDeliveredCall> = (call, { shipmentId }) =>
  call.commit(async work => recordArrival(work, await readDelivery(work, shipmentId)));

export const arrivalSweep = defineSweep(
  { name: 'markAllDelivered', title: 'Recording the delivery of' },
  arrive,
);

export const markAllDelivered: Handler<typeof markAllDeliveredCall> = (call, { orderId }) =>
  call.commit(async work => {
    const order = await readOrder(work, orderId);
    if (order.shipmentsInTransit === 0) {
      throw new Refusal('wrongState', `Nothing of order ${order.number} is on its way`);
    }
    return outcomeOf(await arrivalSweep.start(work, order, call.user, null));
  });
