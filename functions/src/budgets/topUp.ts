import { periodLabel } from '../../../domain/budgets/periods';
import type { TopUp, topUpBudgetCall } from '../../../domain/budgets/topUp';
import { Refusal } from '../../../domain/calls/refusal';
import type { Department } from '../../../domain/departments/department';
import { formatAmount } from '../../../domain/money/format';
import { monthOf } from '../../../domain/time/calendar';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { addToMonth } from './monthSpend';

/** The only writer of top-ups. It raises the budget of the period that holds `month`. */
export function grantTopUp(
  work: Work,
  department: Department,
  { month, amount, reason }: Pick<TopUp, 'month' | 'amount' | 'reason'>,
  currency: string,
): TopUp {
  const { id: departmentId, name } = department;
  if (!department.active) throw new Refusal('wrongState', `${name} is archived`);
  if (department.budgetAmount === null) {
    throw new Refusal('wrongState', `${name} has no budget limit to top up`);
  }

  const ref = work.org.collection<TopUp>('topUps').doc();
  const { actorName, now: at } = work;
  const topUp = { id: ref.id, departmentId, month, amount, reason, actorName, at };
  work.tx.create(ref, topUp);
  addToMonth(work, departmentId, month, { topUps: amount });
  const period = periodLabel(month, department.budgetPeriod);
  work.record({
    type: 'budget.toppedUp',
    title: `Topped up by ${formatAmount(amount, currency)} for ${period}`,
    detail: reason,
    subject: { kind: 'department', id: departmentId, name },
    refId: topUp.id,
  });
  return topUp;
}

export const topUpBudget: Handler<typeof topUpBudgetCall> = (call, { departmentId, ...given }) =>
  call.commit(async work => {
    const { tx, org, now } = work;
    const [orgDoc, departmentDoc] = await Promise.all([
      tx.get(org.ref),
      tx.get(org.departments.doc(departmentId)),
    ]);
    const { timeZone, currency } = found(orgDoc, 'organisation');
    const topUp = { ...given, month: monthOf(now, timeZone) };
    return { id: grantTopUp(work, found(departmentDoc, 'department'), topUp, currency).id };
  });
