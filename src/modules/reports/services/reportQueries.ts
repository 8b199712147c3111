import { orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import chunk from 'lodash/chunk';
import type { Activity } from '../../../../domain/activity/activity';
import type { Item } from '../../../../domain/catalog/item';
import type { Order } from '../../../../domain/orders/order';
import { SPENDING_STATUSES } from '../../../../domain/orders/status';
import { cutInto, monthOfDay, type DayRange } from '../../../../domain/reports/range';
import type { BookPage, Dimension } from '../../../../domain/reports/totals';
import { OPEN_STATUSES } from '../../../../domain/reports/tracking';
import type { Organisation } from '../../../../domain/organisation/organisation';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { addDays, startOfDay, type Day } from '../../../../domain/time/calendar';
import type { Role } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import { allSources, mapSource, type Source } from '../../../common/api/source';
import { itemsOf } from '../../catalog/services/catalogQueries';
import { ordersOf } from '../../orders/services/orderQueries';
import type { OrdersBehindParams, ViewProps } from './reportParams';

/** The most values that Firestore takes in one `in` filter. */
const IN_LIMIT = 30;
const WITHOUT_ADMINS: Role[][] = [['orderer'], ['approver'], ['orderer', 'approver']];

const HAVING: Record<Dimension, (id: string) => QueryConstraint> = {
  item: id => where('itemIds', 'array-contains', id),
  department: id => where('departmentId', '==', id),
  location: id => where('locationIds', 'array-contains', id),
};

export function watchBooks(orgId: string, books: string[]): Source<BookPage[]> {
  const pages = orgCollection<BookPage>(orgId, 'reportTotals');
  const parts = chunk(books, IN_LIMIT).map(some =>
    watchList(query(pages, where('book', 'in', some))),
  );
  return mapSource(allSources(parts), loaded => loaded.flat());
}

/** The active items that an admin's own catalog leaves out. */
export function watchItemsHiddenFromAdmins(orgId: string): Source<Item[]> {
  return watchList(
    query(activeOnly(itemsOf(orgId)), where('visibleToRoles', 'in', WITHOUT_ADMINS)),
  );
}

/** By the day frozen on each order, as the totals are, so a change of time zone parts neither. */
function placedIn({ from, to }: DayRange): QueryConstraint[] {
  return [
    where('day', '>=', from),
    where('day', '<=', to),
    orderBy('day', 'desc'),
    orderBy('createdAt', 'desc'),
  ];
}

function during(field: string, { from, to }: DayRange, timeZone: string): QueryConstraint[] {
  return [
    where(field, '>=', startOfDay(from, timeZone)),
    where(field, '<', startOfDay(addDays(to, 1), timeZone)),
    orderBy(field, 'desc'),
  ];
}

export function ordersBehind(
  orgId: string,
  range: DayRange,
  { by, id }: OrdersBehindParams,
): Query<Order> {
  const counted = query(
    ordersOf(orgId),
    where('status', 'in', SPENDING_STATUSES),
    ...placedIn(range),
  );
  return by && id ? query(counted, HAVING[by](id)) : counted;
}

export type TrackingChoice = Pick<ViewProps, 'range' | 'group' | 'tracked'>;

/** Sorted by group on the server, so that reading further only adds to the end. */
export function trackedOrders(
  orgId: string,
  { range, group, tracked }: TrackingChoice,
  today: Day,
): Query<Order> {
  const grouped = query(ordersOf(orgId), orderBy(`${group}Name`));
  const open = query(grouped, where('status', 'in', OPEN_STATUSES));
  if (tracked === 'open') return query(open, orderBy('createdAt'));
  if (tracked === 'late') return query(open, where('neededBy', '<', today), orderBy('neededBy'));
  // Naming the months keeps Firestore from walking each group's whole history in the index.
  const months = cutInto(range, 'month').map(({ from }) => monthOfDay(from));
  return query(grouped, where('month', 'in', months), ...placedIn(range));
}

export function trackedShipments(
  { id, timeZone }: Organisation,
  { range, group }: TrackingChoice,
): Query<Shipment> {
  const shipments = orgCollection<Shipment>(id, 'shipments');
  return query(shipments, orderBy(`${group}Name`), ...during('shippedAt', range, timeZone));
}

export function activityOf(
  { id, timeZone }: Organisation,
  range: DayRange,
  types: string[],
): Query<Activity> {
  const records = orgCollection<Activity>(id, 'activity');
  return query(records, where('type', 'in', types), ...during('at', range, timeZone));
}
