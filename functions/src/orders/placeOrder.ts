import { needsApproval, type Route } from '../../../domain/approvals/route';
import { budgetRefusal, type BudgetUse } from '../../../domain/budgets/budget';
import { Refusal } from '../../../domain/calls/refusal';
import type { Department } from '../../../domain/departments/department';
import type { OrderOutcome } from '../../../domain/orders/contracts';
import type { Order } from '../../../domain/orders/order';
import { approveOrder } from '../approvals/approveOrder';
import { awaitDecision, readRoute } from '../approvals/routing';
import { readBudgetUse } from '../budgets/monthSpend';
import type { Work } from '../common/work';
import type { Items } from '../stock/orderStock';
import { recordOnOrder, writeOrder } from './orderStore';

/** Refuses a draft that is over budget or that nobody could approve. A null route needs nobody. */
export async function requirePlaceable(
  work: Work,
  draft: Order,
  department: Department,
): Promise<{ budget: BudgetUse; route: Extract<Route, { kind: 'waiting' }> | null }> {
  const [budget, route] = await Promise.all([
    readBudgetUse(work, department, draft.month),
    needsApproval(draft.total, department.autoApproveUnder) ? readRoute(work, draft) : null,
  ]);
  const refusal = budgetRefusal(budget, draft);
  if (refusal) throw refusal;
  if (route && route.kind !== 'waiting') {
    const advice = `Ask an administrator to add an approver to ${department.name}`;
    throw new Refusal('noApprover', `Nobody else is able to approve this order. ${advice}`);
  }
  return { budget, route };
}

/**
 * Makes a priced draft an order: checks the budget, then approves it or sends it up its chain.
 * It reads, so the caller's own writes come after it.
 */
export async function placeOrder(
  work: Work,
  draft: Order,
  department: Department,
  items: Items,
): Promise<OrderOutcome> {
  const { budget, route } = await requirePlaceable(work, draft, department);
  recordOnOrder(work, draft, { type: 'order.submitted', title: 'Submitted' });
  const order = route
    ? awaitDecision(work, draft, route)
    : approveOrder(work, { ...draft, approvalChain: [] }, { budget, items });
  return writeOrder(work, draft, order);
}
