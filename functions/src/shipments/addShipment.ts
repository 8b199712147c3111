import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { invalidField, Refusal } from '../../../domain/calls/refusal';
import { locationLabel } from '../../../domain/locations/location';
import type { Destination, LineQuantities } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import type { addShipmentCall } from '../../../domain/shipments/contracts';
import { addQuantities, leftToShip, unitsOf } from '../../../domain/shipments/shipment';
import { dotted, formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';
import { changeStockOfLines, readItems } from '../stock/orderStock';

function quantitiesToShip(destination: Destination, asked: LineQuantities | null): LineQuantities {
  const left = leftToShip(destination);
  if (isEmpty(left)) throw new Refusal('wrongState', 'Everything has been shipped already');
  const quantities = pickBy(asked ?? left, qty => qty > 0);
  if (isEmpty(quantities)) throw invalidField('quantities', 'Ship at least one piece');
  for (const [lineId, qty] of Object.entries(quantities)) {
    const most = unitsOf(left, lineId);
    if (qty > most) {
      throw invalidField(`quantities.${lineId}`, `Only ${formatCount(most)} left to ship`);
    }
  }
  return quantities;
}

export const addShipment: Handler<typeof addShipmentCall> = (call, input) =>
  call.commit(async work => {
    const { tx, org, now } = work;
    const { orderId, locationId, carrier, trackingNumber } = input;
    const order = await readOrder(work, orderId);
    requireMove(order, 'ship');
    const destinationRef = org.destinationsOf(orderId).doc(locationId);
    const before = found(await tx.get(destinationRef), 'destination');
    const quantities = quantitiesToShip(before, input.quantities);
    const fromStock = order.lines
      .map(line => ({ ...line, qty: unitsOf(quantities, line.id) }))
      .filter(line => line.reserved && line.qty > 0);
    const items = await readItems(work, fromStock);

    const shipmentRef = org.shipments.doc();
    tx.create(shipmentRef, {
      id: shipmentRef.id,
      orderId,
      orderNumber: order.number,
      departmentId: order.departmentId,
      departmentName: order.departmentName,
      locationId,
      locationName: locationLabel(before.address),
      carrier,
      trackingNumber,
      quantities,
      shippedAt: now,
      deliveredAt: null,
    });
    const destination = { ...before, shipped: addQuantities(before.shipped, quantities) };
    tx.set(destinationRef, destination);

    const complete = isEmpty(leftToShip(destination));
    recordOnOrder(work, order, {
      type: 'order.shipped',
      title: complete ? 'Shipped' : 'Partly shipped',
      detail: dotted(carrier, trackingNumber),
      refId: shipmentRef.id,
    });
    changeStockOfLines(work, items, fromStock, { kind: 'ship', reason: 'Shipped', order });
    const outcome = writeOrder(work, order, {
      ...order,
      status: 'shipped',
      openDestinations: order.openDestinations - (complete ? 1 : 0),
      shipmentsInTransit: order.shipmentsInTransit + 1,
      latestTracking: { carrier, trackingNumber },
    });
    return { ...outcome, shipmentId: shipmentRef.id };
  });
