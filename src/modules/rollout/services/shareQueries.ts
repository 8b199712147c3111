import { getCountFromServer, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import type { Order } from '../../../../domain/orders/order';
import {
  SHARE_STAGES,
  type ShareStage,
  type StoreShare,
} from '../../../../domain/rollout/storeShare';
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

/** How many stores are at each stage. A count cannot be listened to, so any change recounts. */
export function watchStageCounts(order: Order): Source<number[]> {
  const latestChange = watchList(
    query(sharesAt(order, null), orderBy('updatedAt', 'desc'), limit(1)),
  );
  const countAt = async (stage: ShareStage) =>
    (await getCountFromServer(sharesAt(order, stage))).data().count;
  return (onData, onError) => {
    let latest = 0;
    const stop = latestChange(() => {
      const turn = ++latest;
      Promise.all(SHARE_STAGES.map(countAt)).then(
        counts => turn === latest && onData(counts),
        onError,
      );
    }, onError);
    return () => {
      latest++;
      stop();
    };
  };
}
