import { Refusal } from '../../../domain/calls/refusal';
import type { Destination, Order } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import { closeDestination, NOTHING_CLOSED, type Closing } from '../../../domain/shipments/closing';
import type { closeRestCall } from '../../../domain/shipments/contracts';
import {
  addQuantities,
  describeContents,
  isOwedAnything,
  leftToShip,
  linesWith,
} from '../../../domain/shipments/shipment';
import { countOf, dotted } from '../../../domain/words';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { grantCredit } from '../invoices/creditOrder';
import { outcomeOf, readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';
import { changeStockOfLines, readItems } from '../stock/orderStock';
import { readDestination, writeDestination } from './destinationStore';
import { defineSweep } from './sweep';

interface Closed {
  order: Order;
  closing: Closing;
}

/** Gives back the stock and the budget. The credit note waits for `conclude`. */
async function close(
  work: Work,
  before: Order,
  destinations: Destination[],
  earlier = NOTHING_CLOSED,
): Promise<Closed> {
  const open = destinations.filter(isOwedAnything);
  let closed = { order: before, closing: earlier };
  if (open.length === 0) return closed;

  const units = open.map(leftToShip).reduce(addQuantities);
  const reserved = linesWith(before, units).filter(line => line.reserved);
  const release = { kind: 'release', reason: 'Rest closed', order: before } as const;
  changeStockOfLines(work, await readItems(work, reserved), reserved, release);
  for (const was of open) {
    const { destination, ...after } = closeDestination(closed.order, was, closed.closing);
    writeDestination(work, before, destination);
    closed = after;
  }
  writeOrder(work, before, closed.order);
  return closed;
}

function conclude(work: Work, before: Order, { order, closing }: Closed, reason: string): Order {
  const { storeCount, latestStore, units, charges } = closing;
  const stores = storeCount === 1 ? latestStore : countOf(storeCount, 'store');
  const detail = dotted(order.campaign && stores, describeContents(order, units), reason);
  recordOnOrder(work, order, { type: 'order.restClosed', title: 'Rest closed', detail });
  if (charges.amount > 0) grantCredit(work, order, charges, reason);
  if (order.status === 'delivered' && before.status !== 'delivered') {
    recordOnOrder(work, order, { type: 'order.shipmentArrived', title: 'Delivered' });
  }
  return order;
}

/** Each step adds to a tally in its own transaction, so one credit note covers every store once. */
export const closingSweep = defineSweep(
  { name: 'closeRest', title: 'Closing the rest of' },
  async (work, order, destinations, reason: string) => {
    const tally = work.org.collection<Closing>('closings').doc(order.id);
    const closed = await close(work, order, destinations, (await work.tx.get(tally)).data());
    if (closed.closing.storeCount === 0) return order;
    if (closed.order.openDestinations > 0) {
      work.tx.set(tally, closed.closing);
      return closed.order;
    }
    work.tx.delete(tally);
    return conclude(work, order, closed, reason);
  },
);

const nothingToClose = (): Refusal => new Refusal('wrongState', 'Nothing is left to close');

export const closeRest: Handler<typeof closeRestCall> = (call, { orderId, locationId, reason }) =>
  call.commit(async work => {
    const order = await readOrder(work, orderId);
    requireMove(order, 'closeRest');
    if (order.openDestinations === 0) throw nothingToClose();
    if (locationId === null) {
      return outcomeOf(await closingSweep.start(work, order, call.user, reason));
    }
    const destination = await readDestination(work, orderId, locationId);
    if (!isOwedAnything(destination)) throw nothingToClose();
    return outcomeOf(conclude(work, order, await close(work, order, [destination]), reason));
  });
