import { query, where, type Query } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import type { Order } from '../../../../domain/orders/order';
import {
  SHARE_STAGES,
  type ShareStage,
  type StoreShare,
} from '../../../../domain/rollout/storeShare';
import { watchCounts } from '../../../common/api/counts';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { matching, type Listing } from '../../../common/api/pages';
import { mapSource, type Source } from '../../../common/api/source';

const sharesOf = (orgId: string) => orgCollection<StoreShare>(orgId, 'storeShares');

function sharesAt({ id, orgId }: Order, stage: ShareStage | null): Query<StoreShare> {
  const shares = query(sharesOf(orgId), where('orderId', '==', id));
  return stage ? query(shares, where('stage', '==', stage)) : shares;
}

export function watchUninstalled(orgId: string, locationId: string): Source<StoreShare[]> {
  const shares = query(
    sharesOf(orgId),
    where('locationId', '==', locationId),
    where('installation', '==', null),
  );
  return mapSource(watchList(shares), rows => sortBy(rows, 'inStoreDay'));
}

export function listShares(
  order: Order,
  stage: ShareStage | null,
  search: string,
): Listing<StoreShare> {
  return { records: matching(sharesAt(order, stage), search), by: 'sortKey', direction: 'asc' };
}

/** How many stores are at each stage. */
export function watchStageCounts(order: Order): Source<number[]> {
  const stages = SHARE_STAGES.map(stage => sharesAt(order, stage));
  return watchCounts(sharesAt(order, null), stages);
}
