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
import type { Instant } from '../../../../domain/records';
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

function instantsOf({ from, to }: OrderFilters, zone: string): { start?: Instant; end?: Instant } {
  return {
    start: from ? startOfDay(from, zone) : undefined,
    end: to ? startOfDay(addDays(to, 1), zone) : undefined,
  };
}

/** The user's own orders, or everyone's for an admin. */
export function listedOrders(
  { user, organisation }: Membership,
  filters: OrderFilters,
): Query<Order> {
  const { status, departmentId, locationId } = filters;
  const { start, end } = instantsOf(filters, organisation.timeZone);
  return query(
    user.role === 'admin' ? ordersOf(user.orgId) : ownOrders(user),
    ...compact([
      status && where('status', '==', status),
      departmentId && where('departmentId', '==', departmentId),
      locationId && where('locationIds', 'array-contains', locationId),
      start !== undefined && where('createdAt', '>=', start),
      end !== undefined && where('createdAt', '<', end),
    ]),
  );
}

/** The same filters, for the orders on the device. */
export function orderMatcher(filters: OrderFilters, timeZone: string): (order: Order) => boolean {
  const { status, departmentId, locationId } = filters;
  const { start = -Infinity, end = Infinity } = instantsOf(filters, timeZone);
  const wanted = pickBy({ status, departmentId, locationIds: locationId && [locationId] });
  return order => isMatch(order, wanted) && order.createdAt >= start && order.createdAt < end;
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
