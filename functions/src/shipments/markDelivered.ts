import { Refusal } from '../../../domain/calls/refusal';
import type { OrderOutcome } from '../../../domain/orders/contracts';
import type { Destination, Order } from '../../../domain/orders/order';
import type { markDeliveredCall } from '../../../domain/shipments/contracts';
import type { Shipment } from '../../../domain/shipments/shipment';
import { dotted } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';
import { recordOnStore } from '../rollout/shareStore';
import { writeDestination } from './writeDestination';

export interface Delivery {
  shipment: Shipment;
  order: Order;
  destination: Destination;
}

export async function readDelivery(work: Work, shipmentId: string): Promise<Delivery> {
  const { tx, org } = work;
  const shipment = found(await tx.get(org.shipments.doc(shipmentId)), 'shipment');
  const [order, destinationDoc] = await Promise.all([
    readOrder(work, shipment.orderId),
    tx.get(org.destinationsOf(shipment.orderId).doc(shipment.locationId)),
  ]);
  return { shipment, order, destination: found(destinationDoc, 'destination') };
}

export function recordArrival(
  work: Work,
  { shipment, order, destination }: Delivery,
): OrderOutcome {
  if (shipment.deliveredAt !== null)
    throw new Refusal('wrongState', 'This shipment is already marked delivered');
  work.tx.update(work.org.shipments.doc(shipment.id), { deliveredAt: work.now });
  const inTransit = destination.inTransit.filter(({ id }) => id !== shipment.id);
  writeDestination(work, order, { ...destination, inTransit });

  const shipmentsInTransit = order.shipmentsInTransit - 1;
  const completes =
    order.status === 'shipped' && shipmentsInTransit === 0 && order.openDestinations === 0;
  const arrival = {
    type: 'order.shipmentArrived',
    title: completes ? 'Delivered' : 'Shipment arrived',
    detail: dotted(shipment.carrier, shipment.trackingNumber),
    refId: shipment.id,
  } as const;
  if (order.campaign && !completes) recordOnStore(work, order, destination, arrival);
  else recordOnOrder(work, order, arrival);
  return writeOrder(work, order, {
    ...order,
    shipmentsInTransit,
    status: completes ? 'delivered' : order.status,
  });
}

export const markDelivered: Handler<typeof markDeliveredCall> = (call, { shipmentId }) =>
  call.commit(async work => recordArrival(work, await readDelivery(work, shipmentId)));
