import { holdsCurrentStep } from '../../../../domain/approvals/holder';
import { daysAtStep, type ApprovalSettings } from '../../../../domain/approvals/overdue';
import type { Order } from '../../../../domain/orders/order';
import { canDecide } from '../../../../domain/users/user';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership, useToday } from '../../../stores/membership';
import { useMyTeams } from '../../departments/hooks/useDepartments';
import { pendingOrders, watchApprovalSettings, watchWaitingFor } from '../services/approvalQueries';
import { useCovering } from './useDelegations';

export function useWaitingOrders(): Live<Order[]> {
  const { user } = useMembership();
  const covering = useCovering();
  const key = ['waitingOrders', user.role, ...covering.map(({ id }) => id)];
  return useLive(key, canDecide(user) ? watchWaitingFor(user, covering) : null);
}

/** An admin approves only while in a chain, or while holding a step that passed to the admins. */
export function useApprovalsDuty(): { approves: boolean; waiting: number } {
  const { role } = useMembership().user;
  const waiting = useWaitingOrders().data?.length ?? 0;
  const inChain = useMyTeams().data?.some(team => team.active) ?? false;
  return {
    approves: role === 'approver' || (role === 'admin' && (inChain || waiting > 0)),
    waiting,
  };
}

export function useHoldsStep(): (order: Order) => boolean {
  const { user } = useMembership();
  const covering = useCovering();
  return order => holdsCurrentStep(user, order, covering);
}

export function useDaysAtStep(): (order: Order) => number {
  const { timeZone } = useMembership().organisation;
  const today = useToday();
  return order => daysAtStep(order, today, timeZone);
}

export function useEveryPendingOrder(): Paged<Order> {
  return usePaged(['everyPendingOrder'], pendingOrders(useMembership().user.orgId));
}

export function useApprovalSettings(): Live<ApprovalSettings> {
  return useLive(['approvalSettings'], watchApprovalSettings(useMembership().user.orgId));
}
