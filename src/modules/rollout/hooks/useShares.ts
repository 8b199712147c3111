import type { Order } from '../../../../domain/orders/order';
import type { ShareStage, StoreShare } from '../../../../domain/rollout/storeShare';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { listShares, watchStageCounts, watchUninstalled } from '../services/shareQueries';

export function useSharesComing(): StoreShare[] {
  const { orgId, locationId } = useMembership().user;
  return (
    useLive(['sharesComing', locationId], locationId ? watchUninstalled(orgId, locationId) : null)
      .data ?? []
  );
}

export function useSharesOf(
  order: Order,
  stage: ShareStage | null,
  search: string,
): Paged<StoreShare> {
  return usePaged(['storeShares', order.id, stage, search], listShares(order, stage, search));
}

export function useStageCounts(order: Order): Live<number[]> {
  return useLive(['stageCounts', order.id], watchStageCounts(order));
}
