import type { Destination, Order } from '../../../domain/orders/order';
import { found } from '../common/documents';
import type { Work } from '../common/work';
import { writeShare } from '../rollout/shareStore';

export async function readDestination(
  { tx, org }: Work,
  orderId: string,
  locationId: string,
): Promise<Destination> {
  return found(await tx.get(org.destinationsOf(orderId).doc(locationId)), 'destination');
}

/** A store reads its share of a campaign, never the order, so the share follows every change. */
export function writeDestination(work: Work, order: Order, destination: Destination): void {
  work.tx.set(work.org.destinationsOf(order.id).doc(destination.id), destination);
  if (order.campaign) writeShare(work, order, destination);
}
