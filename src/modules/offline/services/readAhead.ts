import type { QueryKey } from '@tanstack/react-query';
import { limit, orderBy, query, type Query } from 'firebase/firestore';
import noop from 'lodash/noop';
import type { Item } from '../../../../domain/catalog/item';
import type { Order } from '../../../../domain/orders/order';
import type { Editable } from '../../../../domain/records';
import type { Day } from '../../../../domain/time/calendar';
import { withTimeout } from '../../../common/api/failures';
import { watchList } from '../../../common/api/firestore';
import { activeOnly, alphabetical, type Listing } from '../../../common/api/pages';
import { firstOf, type Source } from '../../../common/api/source';
import { currentCopy } from '../../../common/offline/currentCopy';
import { loadPicture } from '../../../common/offline/pictures';
import { forgetRowsExcept, keep, notKept, readKept } from '../../../common/offline/queryCopy';
import type { Membership } from '../../../stores/membership';
import { listedInvoices } from '../../invoices/services/invoiceQueries';
import { locationsOpenTo } from '../../locations/services/locationQueries';
import { listedOrders, watchLatest, watchTimeline } from '../../orders/services/orderQueries';
import { costCentresOf } from '../../payments/services/costCentreQueries';
import { watchShipments } from '../../shipments/services/shipmentQueries';

/** How much is fetched before anyone asks for it. */
const AHEAD = { rows: 100, orderDetails: 10, thumbnails: 2_000 };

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

function watchFirstRows<T>({ records, by, direction }: Listing<T>): Source<T[]> {
  return watchList(query(records, orderBy(by, direction), limit(AHEAD.rows)));
}

export async function keepDailyLists(membership: Membership, today: Day): Promise<void> {
  const { user, organisation } = membership;
  const keepChoices = async <T extends Editable>(list: string, open: Query<T>): Promise<void> => {
    const choices = await keepOnce([list], today, watchFirstRows(alphabetical(open, '')));
    if (!choices || choices.length === AHEAD.rows) return;
    // The list is whole, so whatever else the device holds has been archived or moved.
    await forgetRowsExcept([list], [user.locationId, ...choices.map(({ id }) => id)]);
  };
  await Promise.all([
    keepOnce(['orders'], today, watchLatest(listedOrders(membership, {}), AHEAD.rows)),
    keepOnce(['invoices'], today, watchFirstRows(listedInvoices(membership, {}, today))),
    keepChoices('openLocations', locationsOpenTo(user)),
    organisation.allowedPayments.includes('costCentre') &&
      keepChoices('openCostCentres', activeOnly(costCentresOf(user.orgId))),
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
