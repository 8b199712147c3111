import { noAccess } from '../../../domain/calls/refusal';
import type { confirmReceiptCall } from '../../../domain/deliveries/problem';
import type { Handler } from '../common/feature';
import { readDelivery, recordArrival } from '../shipments/markDelivered';

/** By the orderer, or for a campaign by the staff of the store that it went to. */
export const confirmReceipt: Handler<typeof confirmReceiptCall> = (
  { commit, user },
  { shipmentId },
) =>
  commit(async work => {
    const delivery = await readDelivery(work, shipmentId);
    const { order, shipment } = delivery;
    const worksThere = order.campaign !== null && user.locationId === shipment.locationId;
    if (order.userId !== user.id && !worksThere) throw noAccess();
    return { orderId: recordArrival(work, delivery).orderId };
  });
