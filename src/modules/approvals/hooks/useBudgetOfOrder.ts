import { skipToken, useQuery } from '@tanstack/react-query';
import { budgetOfOrderCall } from '../../../../domain/approvals/contracts';
import type { BudgetUse } from '../../../../domain/budgets/budget';
import type { Order } from '../../../../domain/orders/order';
import { callServer } from '../../../common/api/callServer';
import type { Loadable } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useBudget } from '../../budgets/hooks/useBudget';
import { useMyTeams } from '../../departments/hooks/useDepartments';
import { useWaitingOrders } from './useApprovals';

/** Live for the department's own approvers. A stand-in asks the server, again after each decision. */
export function useBudgetOfOrder({ id, departmentId, month }: Order): Loadable<BudgetUse> {
  const { user } = useMembership();
  const teams = useMyTeams().data;
  const standsIn = user.role !== 'admin' && teams?.every(team => team.id !== departmentId);
  const live = useBudget(teams && !standsIn ? departmentId : null, month);
  const asked = useQuery({
    queryKey: ['budgetOfOrder', departmentId, month, useWaitingOrders().data?.length],
    queryFn: standsIn ? () => callServer(budgetOfOrderCall, { orderId: id }) : skipToken,
    staleTime: 0,
  });
  return standsIn ? asked : live;
}
