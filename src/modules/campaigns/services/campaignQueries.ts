import type { CollectionReference } from 'firebase/firestore';
import { Refusal } from '../../../../domain/calls/refusal';
import { inStoreOrder } from '../../../../domain/campaigns/allocate';
import type { Campaign } from '../../../../domain/campaigns/campaign';
import type { StagingState } from '../../../../domain/campaigns/contracts';
import type { Location } from '../../../../domain/locations/location';
import type { Destination, Order } from '../../../../domain/orders/order';
import { asRefusal } from '../../../common/api/failures';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import { firstOf, mapSource, type Source } from '../../../common/api/source';
import { jobsOf } from '../../jobs/services/jobQueries';
import { locationsOf } from '../../locations/services/locationQueries';

export function campaignsOf(orgId: string): CollectionReference<Campaign> {
  return orgCollection(orgId, 'campaigns');
}

export function watchStores(orgId: string): Source<Location[]> {
  return mapSource(watchList(activeOnly(locationsOf(orgId))), inStoreOrder);
}

export function watchAllocation({ orgId, id }: Order): Source<Destination[]> {
  return watchList(orgCollection<Destination>(orgId, `orders/${id}/destinations`));
}

/** True once the order can be submitted, and false if `signal` gave up on it first. */
export function untilStaged(
  orgId: string,
  orderId: string,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (share: number) => void },
): Promise<boolean> {
  const job = watchDoc(jobsOf<StagingState>(orgId), orderId);
  return firstOf<boolean>((finish, fail) => {
    if (signal.aborted) finish(false);
    signal.addEventListener('abort', () => finish(false));
    return job(
      seen => {
        if (!seen) return;
        const { state, status, progress, error } = seen;
        onProgress(progress.done / Math.max(progress.total, 1));
        if (state.refusal) fail(new Refusal(state.refusal.code, state.refusal.message));
        else if (status === 'failed') fail(new Refusal('wrongState', `${error}. Submit it again`));
        else if (status === 'done') finish(true);
      },
      error => fail(asRefusal(error)),
    );
  });
}
