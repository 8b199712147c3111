import type { Campaign } from '../../../../domain/campaigns/campaign';
import type { Location } from '../../../../domain/locations/location';
import type { Destination, Order } from '../../../../domain/orders/order';
import { watchDoc } from '../../../common/api/firestore';
import { matching } from '../../../common/api/pages';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { campaignsOf, watchAllocation, watchStores } from '../services/campaignQueries';

export function useCampaignList(search: string): Paged<Campaign> {
  const records = matching(campaignsOf(useMembership().user.orgId), search);
  return usePaged(['campaigns', search], { records, by: 'updatedAt', direction: 'desc' });
}

export function useCampaign(id: string | undefined): Live<Campaign | null> {
  const { orgId } = useMembership().user;
  return useLive(['campaign', id], id ? watchDoc(campaignsOf(orgId), id) : null);
}

/** Every active location, in store order. */
export function useStores(): Live<Location[]> {
  return useLive(['everyStore'], watchStores(useMembership().user.orgId));
}

export function useFrozenAllocation(order: Order): Live<Destination[]> {
  return useLive(['allocation', order.id], watchAllocation(order));
}
