import { query, where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import { holdsCurrentStep } from '../../../../domain/approvals/holder';
import { HELD_BY_ADMINS } from '../../../../domain/approvals/route';
import type { Order } from '../../../../domain/orders/order';
import type { User } from '../../../../domain/users/user';
import { watchList } from '../../../common/api/firestore';
import { mapSource, type Source } from '../../../common/api/source';
import { ordersOf } from '../../orders/services/orderQueries';

/** The orders whose current step is the user's to decide, longest waiting first. */
export function watchWaitingFor(user: User): Source<Order[]> {
  const orders = ordersOf(user.orgId);
  const held =
    user.role === 'admin'
      ? query(orders, where('holder', 'in', [user.id, HELD_BY_ADMINS]))
      : query(
          orders,
          where('holder', '==', user.id),
          where('readerIds', 'array-contains', user.id),
        );
  return mapSource(watchList(held), rows =>
    sortBy(
      rows.filter(order => holdsCurrentStep(user, order)),
      order => order.createdAt,
    ),
  );
}
