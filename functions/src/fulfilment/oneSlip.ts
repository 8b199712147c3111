import { Refusal } from '../../../domain/calls/refusal';
import type { oneSlipCall } from '../../../domain/fulfilment/contracts';
import { slipNumberOf } from '../../../domain/fulfilment/slipNumber';
import type { Order } from '../../../domain/orders/order';
import { found } from '../common/documents';
import type { Call, Handler } from '../common/feature';
import { getOrder } from '../orders/orderStore';
import type { BusinessDocument } from '../pdf/documents/types';
import { nothingToShip, readOpenSlips } from './openWork';
import { packingSlip } from './papers/packingSlip';
import { storePapers } from './papers/storePapers';

async function slipOfShipment(
  { org }: Call,
  order: Order,
  index: number,
  shipmentId: string,
): Promise<BusinessDocument> {
  const shipment = found(await org.shipments.doc(shipmentId).get(), 'shipment');
  if (shipment.orderId !== order.id || shipment.locationId !== order.locationIds[index]) {
    throw new Refusal('notFound', `Order ${order.number} has no such shipment`);
  }
  const destination = found(
    await org.destinationsOf(order.id).doc(shipment.locationId).get(),
    'destination',
  );
  return packingSlip({ number: slipNumberOf(order, index), order, destination }, shipment);
}

async function slipOfRest(call: Call, order: Order, index: number): Promise<BusinessDocument> {
  const [slip] = index < 0 ? [] : await readOpenSlips(call, [order], index, index + 1);
  if (!slip) throw nothingToShip();
  return packingSlip(slip);
}

export const oneSlip: Handler<typeof oneSlipCall> = async (
  call,
  { orderId, locationId, shipmentId },
) => {
  const order = await getOrder(call, orderId);
  const index = order.locationIds.indexOf(locationId);
  const slip = await (shipmentId
    ? slipOfShipment(call, order, index, shipmentId)
    : slipOfRest(call, order, index));
  return storePapers(call, `Packing slip ${slip.reference}`, [slip]);
};
