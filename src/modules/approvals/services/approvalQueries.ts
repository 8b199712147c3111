import { query, where, type CollectionReference } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { Delegation } from '../../../../domain/approvals/delegation';
import { holdsCurrentStep } from '../../../../domain/approvals/holder';
import {
  APPROVAL_SETTINGS_ID,
  DEFAULT_APPROVAL_SETTINGS,
  type ApprovalSettings,
} from '../../../../domain/approvals/overdue';
import { HELD_BY_ADMINS } from '../../../../domain/approvals/route';
import type { Order } from '../../../../domain/orders/order';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import type { Listing } from '../../../common/api/pages';
import { allSources, mapSource, type Source } from '../../../common/api/source';
import { ordersOf } from '../../orders/services/orderQueries';

export function delegationsOf(orgId: string): CollectionReference<Delegation> {
  return orgCollection(orgId, 'delegations');
}

export function watchDelegationsTo({ id, orgId }: User): Source<Delegation[]> {
  return watchList(query(delegationsOf(orgId), where('delegateId', '==', id)));
}

/** The orders whose current step is the user's to decide, longest waiting first. */
export function watchWaitingFor(user: User, covering: Delegation[]): Source<Order[]> {
  const orders = ordersOf(user.orgId);
  const own =
    user.role === 'admin'
      ? query(orders, where('holder', 'in', [user.id, HELD_BY_ADMINS]))
      : query(
          orders,
          where('holder', '==', user.id),
          where('readerIds', 'array-contains', user.id),
        );
  // Cover can end before this device knows, which must not cost the user their own list.
  const covered = covering.map(
    ({ id }): Source<Order[]> =>
      onData =>
        watchList(query(orders, where('holder', '==', id)))(onData, () => onData([])),
  );
  return mapSource(allSources([watchList(own), ...covered]), lists => {
    const held = lists.flat().filter(order => holdsCurrentStep(user, order, covering));
    return sortBy(uniqBy(held, 'id'), 'createdAt');
  });
}

/** For admins: every pending order, longest at its step first. */
export function pendingOrders(orgId: string): Listing<Order> {
  const records = query(ordersOf(orgId), where('status', '==', 'pendingApproval'));
  return { records, by: 'stepSince', direction: 'asc' };
}

export function watchApprovalSettings(orgId: string): Source<ApprovalSettings> {
  const settings = watchDoc(
    orgCollection<ApprovalSettings>(orgId, 'adminSettings'),
    APPROVAL_SETTINGS_ID,
  );
  return mapSource(settings, saved => saved ?? DEFAULT_APPROVAL_SETTINGS);
}
