import uniq from 'lodash/uniq';
import { Refusal } from '../../../domain/calls/refusal';
import { hasMoreToShip } from '../../../domain/fulfilment/queues';
import { slipNumberOf } from '../../../domain/fulfilment/slipNumber';
import type { Destination, Order } from '../../../domain/orders/order';
import type { OrderLine } from '../../../domain/orders/orderLine';
import {
  addQuantities,
  isOwedAnything,
  leftToShip,
  linesWith,
} from '../../../domain/shipments/shipment';
import { readAll, rowsOf } from '../common/documents';
import type { OrgContext } from '../common/work';

export interface Slip {
  number: string;
  order: Order;
  destination: Destination;
}

export function readOrders({ db, org }: OrgContext, orderIds: string[]): Promise<Order[]> {
  return readAll(
    db,
    uniq(orderIds).map(id => org.orders.doc(id)),
  );
}

export function nothingToShip(): Refusal {
  return new Refusal('wrongState', 'Nothing in the chosen orders is waiting to be shipped');
}

/** Those of the orders that still need work, of which there must be one. */
export async function requireOpenOrders(context: OrgContext, orderIds: string[]): Promise<Order[]> {
  const orders = (await readOrders(context, orderIds)).filter(hasMoreToShip);
  if (orders.length === 0) throw nothingToShip();
  return orders;
}

/** An open order's lines, each with the quantity that has yet to leave. */
export async function linesLeft({ org }: OrgContext, order: Order): Promise<OrderLine[]> {
  if (order.status !== 'shipped') return order.lines;
  const destinations = rowsOf(await org.destinationsOf(order.id).get());
  return linesWith(order, destinations.map(leftToShip).reduce(addQuantities));
}

/** Of the orders' destinations from `start` to `end`, in store order, those still owed something. */
export async function readOpenSlips(
  { db, org }: OrgContext,
  orders: Order[],
  start?: number,
  end?: number,
): Promise<Slip[]> {
  const wanted = orders
    .flatMap(order => order.locationIds.map((id, index) => ({ order, id, index })))
    .slice(start, end);
  const refs = wanted.map(({ order, id }) => org.destinationsOf(order.id).doc(id));
  const destinations = new Map(
    (await readAll(db, refs)).map(each => [`${each.orderId}/${each.id}`, each]),
  );
  return wanted.flatMap(({ order, id, index }) => {
    const destination = destinations.get(`${order.id}/${id}`);
    if (!destination || !hasMoreToShip(order) || !isOwedAnything(destination)) return [];
    return { number: slipNumberOf(order, index), order, destination };
  });
}
