import type { Order } from '../orders/order';
import { canDecide, type User } from '../users/user';
import { HELD_BY_ADMINS, isEligible } from './route';

export function holdsCurrentStep(
  user: Pick<User, 'id' | 'role' | 'active'>,
  order: Order,
): boolean {
  const named =
    order.holder === user.id || (order.holder === HELD_BY_ADMINS && user.role === 'admin');
  return named && canDecide(user) && isEligible(user.id, order.userId, order.approvalChain);
}
