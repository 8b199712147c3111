import type { DeliveryProblem } from '../../../../domain/deliveries/problem';
import type { Order } from '../../../../domain/orders/order';
import { useLive } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { watchOpenProblems, watchProblemsOf } from '../services/problemQueries';

export function useProblemsOf({ id, orgId, latestTracking }: Order): DeliveryProblem[] {
  return useLive(['problems', id], latestTracking && watchProblemsOf(orgId, id)).data ?? [];
}

export function useOpenProblems(count: number): DeliveryProblem[] {
  return (
    useLive(['openProblems', count], watchOpenProblems(useMembership().user.orgId, count)).data ??
    []
  );
}
