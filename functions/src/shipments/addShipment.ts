import type { addShipmentCall } from '../../../domain/shipments/contracts';
import type { Handler } from '../common/feature';
import { outcomeOf, readOrder } from '../orders/orderStore';
import { readItems } from '../stock/orderStock';
import { readDestination } from './destinationStore';
import { sendParcels } from './sendParcels';

export const addShipment: Handler<typeof addShipmentCall> = (
  call,
  { orderId, locationId, ...parcel },
) =>
  call.commit(async work => {
    const before = await readOrder(work, orderId);
    const reserved = before.lines.filter(line => line.reserved);
    const [destination, items] = await Promise.all([
      readDestination(work, orderId, locationId),
      readItems(work, reserved),
    ]);
    const { order, shipments } = sendParcels(work, before, [{ ...parcel, destination }], items);
    return { ...outcomeOf(order), shipmentId: shipments[0]?.id ?? '' };
  });
