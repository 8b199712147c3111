import type { budgetOfOrderCall } from '../../../domain/approvals/contracts';
import { noAccess } from '../../../domain/calls/refusal';
import { readBudgetUse } from '../budgets/monthSpend';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { transact } from '../common/work';
import { getOrder } from '../orders/orderStore';
import { mayReadOrder } from './delegations';

export const budgetOfOrder: Handler<typeof budgetOfOrderCall> = async (call, { orderId }) => {
  const order = await getOrder(call, orderId);
  if (order.status !== 'pendingApproval' || !(await mayReadOrder(call, order))) throw noAccess();
  const department = found(await call.org.departments.doc(order.departmentId).get(), 'department');
  return transact(call, call.user, work => readBudgetUse(work, department, order.month));
};
