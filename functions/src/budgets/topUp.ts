import { periodLabel } from '../../../domain/budgets/periods';
import type { takeBackTopUpCall, TopUp, topUpBudgetCall } from '../../../domain/budgets/topUp';
import { Refusal } from '../../../domain/calls/refusal';
import type { Department } from '../../../domain/departments/department';
import { formatAmount } from '../../../domain/money/format';
import { monthOf } from '../../../domain/time/calendar';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { addToMonth } from './monthSpend';

const topUpsOf = ({ org }: Work) => org.collection<TopUp>('topUps');

/** Every top-up is made here. It raises the budget of the period that holds `month`. */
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

  const ref = topUpsOf(work).doc();
  const { actorName, now: at } = work;
  const topUp = {
    id: ref.id,
    departmentId,
    month,
    amount,
    reason,
    actorName,
    at,
    takenBack: false,
  };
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

export const takeBackTopUp: Handler<typeof takeBackTopUpCall> = (call, { topUpId }) =>
  call.commit(async work => {
    const { tx, org } = work;
    const ref = topUpsOf(work).doc(topUpId);
    const { departmentId, month, amount, reason, takenBack } = found(await tx.get(ref), 'top-up');
    if (takenBack) throw new Refusal('wrongState', 'This top-up has already been taken back');
    const { currency } = found(await tx.get(org.ref), 'organisation');
    const { name } = found(await tx.get(org.departments.doc(departmentId)), 'department');

    tx.update(ref, { takenBack: true });
    addToMonth(work, departmentId, month, { topUps: -amount });
    work.record({
      type: 'budget.topUpTakenBack',
      title: `Took back a top-up of ${formatAmount(amount, currency)}`,
      detail: reason,
      subject: { kind: 'department', id: departmentId, name },
      refId: topUpId,
    });
    return null;
  });
