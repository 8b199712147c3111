import type { addShipmentCall } from '../../../domain/shipments/contracts';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { outcomeOf, readOrder } from '../orders/orderStore';
import { readItems } from '../stock/orderStock';
import { sendParcels } from './sendParcels';

export const addShipment: Handler<typeof addShipmentCall> = (
  call,
  { orderId, locationId, ...parcel },
) =>
  call.commit(async work => {
    const before = await readOrder(work, orderId);
    const [destinationDoc, items] = await Promise.all([
      work.tx.get(work.org.destinationsOf(orderId).doc(locationId)),
      readItems(
        work,
        before.lines.filter(line => line.reserved),
      ),
    ]);
    const destination = found(destinationDoc, 'destination');
    const { order, shipments } = sendParcels(work, before, [{ ...parcel, destination }], items);
    return { ...outcomeOf(order), shipmentId: shipments[0]?.id ?? '' };
  });
