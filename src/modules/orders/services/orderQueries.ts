import {
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type { Activity } from '../../../../domain/activity/activity';
import type { Order } from '../../../../domain/orders/order';
import { addDays, startOfDay } from '../../../../domain/time/calendar';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { mapSource, type Source } from '../../../common/api/source';
import type { Membership } from '../../../stores/membership';
import type { OrderFilters } from './orderFilters';

export function ordersOf(orgId: string): CollectionReference<Order> {
  return orgCollection(orgId, 'orders');
}

function ownOrders({ id, orgId }: User): Query<Order> {
  return query(ordersOf(orgId), where('userId', '==', id));
}

/** The user's own orders, or everyone's for an admin. */
export function listedOrders(
  { user, organisation }: Membership,
  filters: OrderFilters,
): Query<Order> {
  const { status, departmentId, locationId, from, to } = filters;
  const { timeZone } = organisation;
  return query(
    user.role === 'admin' ? ordersOf(user.orgId) : ownOrders(user),
    ...compact([
      status && where('status', '==', status),
      departmentId && where('departmentId', '==', departmentId),
      locationId && where('locationId', '==', locationId),
      from && where('createdAt', '>=', startOfDay(from, timeZone)),
      to && where('createdAt', '<', startOfDay(addDays(to, 1), timeZone)),
    ]),
  );
}

export function watchLatest(orders: Query<Order>, count: number): Source<Order[]> {
  return watchList(query(orders, orderBy('createdAt', 'desc'), limit(count)));
}

export function watchOrdersOfRequest(user: User, requestId: string): Source<Order[]> {
  return watchList(query(ownOrders(user), where('requestId', '==', requestId)));
}

export function watchTimeline({ id, orgId }: Order): Source<Activity[]> {
  const records = query(orgCollection<Activity>(orgId, 'activity'), where('orderId', '==', id));
  return mapSource(watchList(records), timeline => sortBy(timeline, ['at', 'id']));
}
