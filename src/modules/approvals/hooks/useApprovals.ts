import type { Order } from '../../../../domain/orders/order';
import { canDecide } from '../../../../domain/users/user';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { useMyTeams } from '../../departments/hooks/useDepartments';
import { watchWaitingFor } from '../services/approvalQueries';

export function useWaitingOrders(): Live<Order[]> {
  const { user } = useMembership();
  return useLive(['waitingOrders', user.role], canDecide(user) ? watchWaitingFor(user) : null);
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
