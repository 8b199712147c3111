import { Refusal } from '../calls/refusal';
import type { Order } from '../orders/order';
import { requireMove } from '../orders/status';
import { canDecide, type User } from '../users/user';
import type { Delegation } from './delegation';
import { ADMINS_NAME, HELD_BY_ADMINS, isEligible } from './route';

/** `covering` is the delegations to this user that are in force. */
export function holdsCurrentStep(
  user: Pick<User, 'id' | 'role' | 'active'>,
  order: Order,
  covering: Pick<Delegation, 'id'>[],
): boolean {
  const named =
    [user, ...covering].some(({ id }) => id === order.holder) ||
    (order.holder === HELD_BY_ADMINS && user.role === 'admin');
  return named && canDecide(user) && isEligible(user.id, order.userId, order.approvalChain);
}

export function holderName({ holder, approvalChain, approvalStep }: Order): string {
  return (holder !== HELD_BY_ADMINS && approvalChain[approvalStep]?.approverName) || ADMINS_NAME;
}

export function requireAtStep(order: Order, step: number): void {
  requireMove(order, 'decide');
  if (step === order.approvalStep) return;
  throw new Refusal('stale', `Order ${order.number} is at another step of its approval`);
}
