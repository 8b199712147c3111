import type { Destination, LineQuantities, Order } from '../orders/order';
import type { Instant } from '../records';
import { formatCount } from '../words';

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
  return Object.fromEntries(
    Object.entries(quantities)
      .map(([id, qty]) => [id, qty - unitsOf(shipped, id) - unitsOf(closed, id)] as const)
      .filter(([, left]) => left > 0),
  );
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

/** "3 × Spring poster, 50 × Flyer". */
export function describeContents(
  { lines }: Pick<Order, 'lines'>,
  quantities: LineQuantities,
): string {
  return lines
    .filter(line => unitsOf(quantities, line.id) > 0)
    .map(line => `${formatCount(unitsOf(quantities, line.id))} × ${line.itemName}`)
    .join(', ');
}
