import {
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import compact from 'lodash/compact';
import isMatch from 'lodash/isMatch';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import type { Activity } from '../../../../domain/activity/activity';
import type { Order } from '../../../../domain/orders/order';
import { instantsOf } from '../../../../domain/time/period';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { mapSource, type Source } from '../../../common/api/source';
import type { Membership } from '../../../stores/membership';
import type { OrderFilters } from './orderFilters';

export function ordersOf(orgId: string): CollectionReference<Order> {
  return orgCollection(orgId, 'orders');
}

/** The user's own orders, invoices or credit notes, or everyone's for an admin. */
export function ownUnlessAdmin<T>(user: User, records: Query<T>): Query<T> {
  return user.role === 'admin' ? records : query(records, where('userId', '==', user.id));
}

export function listedOrders(
  { user, organisation }: Membership,
  filters: OrderFilters,
): Query<Order> {
  const { status, departmentId, locationId, from, to } = filters;
  const { start, end } = instantsOf(filters, organisation.timeZone);
  return query(
    ownUnlessAdmin(user, ordersOf(user.orgId)),
    ...compact([
      status && where('status', '==', status),
      departmentId && where('departmentId', '==', departmentId),
      locationId && where('locationIds', 'array-contains', locationId),
      from && where('createdAt', '>=', start),
      to && where('createdAt', '<', end),
    ]),
  );
}

/** The same filters, for the orders on the device. */
export function orderMatcher(filters: OrderFilters, timeZone: string): (order: Order) => boolean {
  const { status, departmentId, locationId } = filters;
  const { start, end } = instantsOf(filters, timeZone);
  const wanted = pickBy({ status, departmentId, locationIds: locationId && [locationId] });
  return order => isMatch(order, wanted) && order.createdAt >= start && order.createdAt < end;
}

export function watchLatest(orders: Query<Order>, count: number): Source<Order[]> {
  return watchList(query(orders, orderBy('createdAt', 'desc'), limit(count)));
}

export function watchOrdersOfRequest(user: User, requestId: string): Source<Order[]> {
  return watchList(
    query(
      ordersOf(user.orgId),
      where('userId', '==', user.id),
      where('requestId', '==', requestId),
    ),
  );
}

export function watchTimeline({ id, orgId }: Order): Source<Activity[]> {
  const records = query(orgCollection<Activity>(orgId, 'activity'), where('orderId', '==', id));
  return mapSource(watchList(records), timeline => sortBy(timeline, ['at', 'id']));
}
