import { Refusal } from '../../../domain/calls/refusal';
import { requireMove } from '../../../domain/orders/status';
import type { markDeliveredCall } from '../../../domain/shipments/contracts';
import { dotted } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';

export const markDelivered: Handler<typeof markDeliveredCall> = (call, { shipmentId }) =>
  call.commit(async work => {
    const shipmentRef = work.org.shipments.doc(shipmentId);
    const shipment = found(await work.tx.get(shipmentRef), 'shipment');
    if (shipment.deliveredAt !== null) {
      throw new Refusal('wrongState', 'This shipment is already marked delivered');
    }
    const order = await readOrder(work, shipment.orderId);
    requireMove(order, 'deliver');

    work.tx.update(shipmentRef, { deliveredAt: work.now });
    const shipmentsInTransit = order.shipmentsInTransit - 1;
    const complete = shipmentsInTransit === 0 && order.openDestinations === 0;
    recordOnOrder(work, order, {
      type: 'order.shipmentArrived',
      title: complete ? 'Delivered' : 'Shipment arrived',
      detail: dotted(shipment.carrier, shipment.trackingNumber),
      refId: shipmentId,
    });
    const status = complete ? 'delivered' : 'shipped';
    return writeOrder(work, order, { ...order, shipmentsInTransit, status });
  });
