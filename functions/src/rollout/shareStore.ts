import type { Destination, Order } from '../../../domain/orders/order';
import { SPENDING_STATUSES } from '../../../domain/orders/status';
import { storeShareOf, type StoreShare } from '../../../domain/rollout/storeShare';
import { dotted } from '../../../domain/words';
import { derivedId } from '../common/documents';
import type { Happening, Work } from '../common/work';

/** A store has a share while its order stands approved and something is meant for it. */
export function writeShare({ tx, org, now }: Work, order: Order, destination: Destination): void {
  const ref = org.collection<StoreShare>('storeShares').doc(derivedId(order.id, destination.id));
  const share = { ...storeShareOf(order, destination), id: ref.id, updatedAt: now };
  if (SPENDING_STATUSES.includes(order.status) && share.contents.length > 0) tx.set(ref, share);
  else tx.delete(ref);
}

/** Kept off the order's timeline, which thousands of stores would bury. */
export function recordOnStore(
  work: Work,
  order: Order,
  { id, address }: Destination,
  happening: Omit<Happening, 'subject' | 'orderId'>,
): void {
  const detail = dotted(order.campaign?.name, happening.detail);
  work.record({ ...happening, detail, subject: { kind: 'location', id, name: address.name } });
}
