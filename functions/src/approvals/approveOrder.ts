import { budgetRefusal, type BudgetUse } from '../../../domain/budgets/budget';
import type { Order } from '../../../domain/orders/order';
import { readBudgetUse } from '../budgets/monthSpend';
import { found } from '../common/documents';
import { BY_THE_SYSTEM, type Work } from '../common/work';
import { recordOnOrder } from '../orders/orderStore';
import { changeStockOfLines, readItems, type Items } from '../stock/orderStock';

/** What approval checks, as read in the approving transaction. */
export interface ApprovalFacts {
  budget: BudgetUse;
  items: Items;
}

export async function readApprovalFacts(work: Work, order: Order): Promise<ApprovalFacts> {
  const [departmentDoc, items] = await Promise.all([
    work.tx.get(work.org.departments.doc(order.departmentId)),
    readItems(work, order.lines),
  ]);
  const department = found(departmentDoc, 'department');
  return { budget: await readBudgetUse(work, department, order.month), items };
}

/** The one routine for automatic and final approval. The caller writes the order it returns. */
export function approveOrder(work: Work, order: Order, { budget, items }: ApprovalFacts): Order {
  const refusal = budgetRefusal(budget, order);
  if (refusal) throw refusal;

  const title = order.approvalChain.length === 0 ? 'Approved automatically' : 'Order confirmed';
  recordOnOrder(work, order, { ...BY_THE_SYSTEM, type: 'order.approved', title });
  const lines = order.lines.map(line => ({
    ...line,
    reserved: items.get(line.itemId)?.stocked === true,
  }));
  const reserving = lines.filter(line => line.reserved);
  changeStockOfLines(work, items, reserving, { kind: 'reserve', reason: 'Approved', order });
  return { ...order, lines, status: 'approved', holder: null };
}
