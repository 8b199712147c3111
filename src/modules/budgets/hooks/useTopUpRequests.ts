import type { TopUpRequest } from '../../../../domain/budgets/topUpRequest';
import { useLive } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { watchLatestRequestOf, watchOldestOpenRequests } from '../services/topUpRequestQueries';

export function useMyLatestTopUpRequest(): TopUpRequest | undefined {
  return useLive(['myTopUpRequest'], watchLatestRequestOf(useMembership().user)).data?.[0];
}

export function useOpenTopUpRequests(count: number): TopUpRequest[] {
  const { orgId } = useMembership().user;
  return useLive(['openTopUpRequests', count], watchOldestOpenRequests(orgId, count)).data ?? [];
}
