import type { QueryKey } from '@tanstack/react-query';
import { limit, orderBy, query } from 'firebase/firestore';
import noop from 'lodash/noop';
import type { Item } from '../../../../domain/catalog/item';
import type { Order } from '../../../../domain/orders/order';
import type { Day } from '../../../../domain/time/calendar';
import type { User } from '../../../../domain/users/user';
import { withTimeout } from '../../../common/api/failures';
import { watchList } from '../../../common/api/firestore';
import { firstOf, type Source } from '../../../common/api/source';
import { currentCopy } from '../../../common/offline/currentCopy';
import { loadPicture } from '../../../common/offline/pictures';
import { forgetRowsExcept, keep, notKept, readKept } from '../../../common/offline/queryCopy';
import type { Membership } from '../../../stores/membership';
import { locationsOpenTo } from '../../locations/services/locationQueries';
import { listedOrders, watchLatest, watchTimeline } from '../../orders/services/orderQueries';
import { watchShipments } from '../../shipments/services/shipmentQueries';

/** How much is fetched before anyone asks for it. */
const AHEAD = { orders: 100, orderDetails: 10, locations: 100, thumbnails: 2_000 };

/** Reads a query into the copy and returns it, unless that was done for this `edition` already. */
async function keepOnce<T>(
  key: QueryKey,
  edition: string | number,
  source: Source<T>,
): Promise<T | undefined> {
  const copy = currentCopy();
  const mark = ['readAhead', ...key];
  if ((await readKept(mark)) === edition) return undefined;
  const data = await withTimeout(firstOf(source)).catch(() => undefined);
  if (data === undefined || copy !== currentCopy()) return undefined;
  keep(key, data);
  keep(mark, edition);
  return data;
}

async function keepLocations(user: User, today: Day): Promise<void> {
  const open = query(locationsOpenTo(user), orderBy('sortKey'), limit(AHEAD.locations));
  const locations = await keepOnce(['openLocations'], today, watchList(open));
  if (!locations || locations.length === AHEAD.locations) return;
  // The list is whole, so any other location on the device has been archived or moved.
  await forgetRowsExcept('location', [user.locationId, ...locations.map(({ id }) => id)]);
}

export async function keepDailyLists(membership: Membership, today: Day): Promise<void> {
  await Promise.all([
    keepOnce(['latestOrders'], today, watchLatest(listedOrders(membership, {}), AHEAD.orders)),
    keepLocations(membership.user, today),
  ]);
}

export async function keepOrderDetails(orders: Order[], unwanted: AbortSignal): Promise<void> {
  for (const order of orders.slice(0, AHEAD.orderDetails)) {
    if (unwanted.aborted) return;
    await Promise.all([
      keepOnce(['timeline', order.id], order.updatedAt, watchTimeline(order)),
      keepOnce(['shipments', order.id], order.updatedAt, watchShipments(order)),
    ]);
  }
}

/** One at a time, which leaves the connection to whatever is on screen. */
export async function keepThumbnails(items: Item[], unwanted: AbortSignal): Promise<void> {
  const urls = [...new Set(items.flatMap(item => item.imageUrls.slice(0, 1)))];
  for (const url of await notKept('thumbnail', urls.slice(0, AHEAD.thumbnails))) {
    if (unwanted.aborted) return;
    await loadPicture('thumbnail', url).catch(noop);
  }
}
