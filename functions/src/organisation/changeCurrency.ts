import { invalidField } from '../../../domain/calls/refusal';
import type { Department } from '../../../domain/departments/department';
import type { Amount } from '../../../domain/money/amounts';
import { decimalsOf } from '../../../domain/money/currency';
import { formatBareAmount } from '../../../domain/money/format';
import { CURRENCY_IS_FIXED } from '../../../domain/organisation/contracts';
import { restateAmount } from '../../../domain/organisation/restateAmount';
import { topUpRequestsOf } from '../budgets/topUpRequests';
import { rowsOf } from '../common/documents';
import type { Work } from '../common/work';

function restated(department: Department, from: string, to: string): Partial<Department> {
  const restate = (amount: Amount, what: string): Amount => {
    const same = restateAmount(amount, from, to);
    if (same !== null) return same;
    const figure = `${department.name}’s ${what} of ${formatBareAmount(amount, from)}`;
    throw invalidField('currency', `${figure} cannot be written in ${to}. Change it first`);
  };
  const { budgetAmount, autoApproveUnder } = department;
  return {
    budgetAmount: budgetAmount === null ? null : restate(budgetAmount, 'budget'),
    autoApproveUnder: restate(autoApproveUnder, 'auto-approve threshold'),
  };
}

/**
 * Amounts are stored in minor units, so 1,000.00 dollars would read as 100,000 yen. This keeps each
 * figure as it was entered, and refuses where it would have to round. It reads, then writes.
 */
export async function changeCurrency(
  { tx, org, now }: Work,
  from: string,
  to: string,
): Promise<void> {
  const orders = await tx.get(org.orders.limit(1));
  if (!orders.empty) throw invalidField('currency', CURRENCY_IS_FIXED);
  const asked = await tx.get(topUpRequestsOf(org).where('open', '==', true).limit(1));
  if (!asked.empty) {
    throw invalidField('currency', `A top-up was asked for in ${from}. Answer it first`);
  }
  if (decimalsOf(from) === decimalsOf(to)) return;

  const [topUps, departments] = await Promise.all([
    tx.get(org.collection('topUps').limit(1)),
    tx.get(org.departments),
  ]);
  if (!topUps.empty) {
    const reason = `Budgets were topped up in ${from}, and ${to} has a different number of decimals`;
    throw invalidField('currency', reason);
  }
  for (const department of rowsOf(departments)) {
    tx.update(org.departments.doc(department.id), {
      ...restated(department, from, to),
      version: department.version + 1,
      updatedAt: now,
    });
  }
}
