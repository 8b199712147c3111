import isEmpty from 'lodash/isEmpty';
import type { Destination, LineQuantities, Order, Tracking } from '../orders/order';
import type { OrderLine } from '../orders/orderLine';
import type { Instant } from '../records';
import { dotted, formatCount } from '../words';

export interface Shipment {
  id: string;
  orderId: string;
  orderNumber: string;
  departmentId: string;
  departmentName: string;
  locationId: string;
  locationName: string;
  carrier: string;
  trackingNumber: string;
  /** Its carrier or number was changed after it was sent. */
  corrected: boolean;
  quantities: LineQuantities;
  /** Sent free, beyond what was ordered. */
  replacement: boolean;
  /** Shared by the shipments that were sent together. */
  dispatchId: string | null;
  shippedAt: Instant;
  deliveredAt: Instant | null;
}

/** The lines that a destination is still owed. */
export function leftToShip({ quantities, shipped, closed }: Destination): LineQuantities {
  return unitsBeyond(quantities, addQuantities(shipped, closed));
}

export function isOwedAnything(destination: Destination): boolean {
  return !isEmpty(leftToShip(destination));
}

/** Line ids come from clients, so a plain lookup could find `constructor`. */
export function unitsOf(quantities: LineQuantities, lineId: string): number {
  const units = quantities[lineId];
  return typeof units === 'number' ? units : 0;
}

export function addQuantities(a: LineQuantities, b: LineQuantities): LineQuantities {
  const ids = Object.keys({ ...a, ...b });
  return Object.fromEntries(ids.map(id => [id, unitsOf(a, id) + unitsOf(b, id)]));
}

/** The lines of which `all` has more than `part`, and how many more. */
export function unitsBeyond(all: LineQuantities, part: LineQuantities): LineQuantities {
  const rest = Object.entries(all).map(([id, qty]) => [id, qty - unitsOf(part, id)] as const);
  return Object.fromEntries(rest.filter(([, qty]) => qty > 0));
}

/** The lines that have units among these, each with that quantity. */
export function linesWith(
  { lines }: Pick<Order, 'lines'>,
  quantities: LineQuantities,
): OrderLine[] {
  return lines
    .map(line => ({ ...line, qty: unitsOf(quantities, line.id) }))
    .filter(line => line.qty > 0);
}

/** A line's number, as its proof and print file carry it: "1042-2". */
export function lineNumber({ number, lines }: Order, { id }: OrderLine): string {
  return `${number}-${lines.findIndex(line => line.id === id) + 1}`;
}

/** The item's name, with the line's number where the order has that item more than once. */
export function lineLabel(order: Order, line: OrderLine): string {
  const repeats = order.lines.some(({ id, itemId }) => itemId === line.itemId && id !== line.id);
  return dotted(line.itemName, repeats && lineNumber(order, line));
}

/** "3 × Spring poster, 50 × Flyer". */
export function describeLines(lines: OrderLine[]): string {
  return lines.map(line => `${formatCount(line.qty)} × ${line.itemName}`).join(', ');
}

export function describeContents(order: Pick<Order, 'lines'>, quantities: LineQuantities): string {
  return describeLines(linesWith(order, quantities));
}

export function trackingLabel({ carrier, trackingNumber }: Tracking): string {
  return dotted(carrier, trackingNumber);
}

/** An order is delivered once nothing is left to ship and every shipment has arrived. */
export function deliveredIfComplete(order: Order): Order {
  const complete =
    order.status === 'shipped' && order.openDestinations === 0 && order.shipmentsInTransit === 0;
  return complete ? { ...order, status: 'delivered' } : order;
}
