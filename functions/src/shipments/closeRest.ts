import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { Refusal } from '../../../domain/calls/refusal';
import { locationLabel } from '../../../domain/locations/location';
import type { Destination, LineQuantities, Order } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import type { closeRestCall } from '../../../domain/shipments/contracts';
import {
  addQuantities,
  deliveredIfComplete,
  describeContents,
  leftToShip,
  linesWith,
  unitsOf,
} from '../../../domain/shipments/shipment';
import { countOf, dotted } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { creditOrder } from '../invoices/creditOrder';
import { outcomeOf, readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';
import { changeStockOfLines, readItems } from '../stock/orderStock';
import { defineSweep } from './sweep';
import { writeDestination } from './writeDestination';

const isOpen = (destination: Destination): boolean => !isEmpty(leftToShip(destination));

/** Credits for problems may have used up some of what can be given back. */
function creditable(destination: Destination): LineQuantities {
  const { quantities, creditedUnits } = destination;
  const units = mapValues(leftToShip(destination), (left, id) =>
    Math.min(left, unitsOf(quantities, id) - unitsOf(creditedUnits, id)),
  );
  return pickBy(units, qty => qty > 0);
}

async function closeDestinations(
  work: Work,
  before: Order,
  destinations: Destination[],
  reason: string,
): Promise<Order> {
  const open = destinations.filter(isOpen);
  const [first] = open;
  if (!first) return before;
  const units = open.map(leftToShip).reduce(addQuantities);
  const reserved = linesWith(before, units).filter(line => line.reserved);
  const items = await readItems(work, reserved);

  const stores = open.length === 1 ? locationLabel(first.address) : countOf(open.length, 'store');
  const detail = dotted(before.campaign && stores, describeContents(before, units), reason);
  recordOnOrder(work, before, { type: 'order.restClosed', title: 'Rest closed', detail });
  changeStockOfLines(work, items, reserved, {
    kind: 'release',
    reason: 'Rest closed',
    order: before,
  });

  const shares = open
    .map(destination => ({ destination, quantities: creditable(destination) }))
    .filter(share => !isEmpty(share.quantities));
  const credit = creditOrder(work, { order: before, shares, reason });
  const credited = new Map(credit.destinations.map(each => [each.id, each]));
  for (const was of open) {
    const closed = addQuantities(was.closed, leftToShip(was));
    writeDestination(work, before, { ...(credited.get(was.id) ?? was), closed });
  }

  const order = deliveredIfComplete({
    ...credit.order,
    openDestinations: before.openDestinations - open.length,
  });
  if (order.status === 'delivered')
    recordOnOrder(work, order, { type: 'order.shipmentArrived', title: 'Delivered' });
  writeOrder(work, credit.order, order);
  return order;
}

export const closingSweep = defineSweep(
  { name: 'closeRest', title: 'Closing the rest of' },
  closeDestinations,
);

export const closeRest: Handler<typeof closeRestCall> = (call, { orderId, locationId, reason }) =>
  call.commit(async work => {
    const order = await readOrder(work, orderId);
    requireMove(order, 'closeRest');
    const only =
      locationId === null
        ? null
        : found(await work.tx.get(work.org.destinationsOf(orderId).doc(locationId)), 'destination');
    if (only ? !isOpen(only) : order.openDestinations === 0) {
      throw new Refusal('wrongState', 'Nothing is left to close');
    }
    return outcomeOf(
      await (only
        ? closeDestinations(work, order, [only], reason)
        : closingSweep.start(work, order, call.user, reason)),
    );
  });
