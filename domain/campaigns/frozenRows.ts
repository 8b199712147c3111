import type { Destination, Order } from '../orders/order';
import { unitsOf } from '../shipments/shipment';
import type { StoreRow } from './allocate';

/** What each store was allocated when a campaign's order was submitted, in store order. */
export function frozenRows({ lines, locationIds }: Order, destinations: Destination[]): StoreRow[] {
  const byId = new Map(destinations.map(destination => [destination.id, destination]));
  return locationIds
    .flatMap(id => byId.get(id) ?? [])
    .map(({ id, address, quantities }) => ({
      store: { ...address, id, departmentId: null, attributes: {} },
      shares: lines
        .map(line => unitsOf(quantities, line.id))
        .map(qty => ({ qty, wanted: qty, byHand: false, problem: null })),
      problems: [],
    }));
}
