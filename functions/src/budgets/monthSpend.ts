import { FieldValue } from 'firebase-admin/firestore';
import { budgetUseOf, type BudgetUse, type MonthSpend } from '../../../domain/budgets/budget';
import { monthsOfPeriod } from '../../../domain/budgets/periods';
import type { Department } from '../../../domain/departments/department';
import type { Month } from '../../../domain/time/calendar';
import { readAll } from '../common/documents';
import type { Work } from '../common/work';

/** The department's use of the budget period that holds `month`. */
export async function readBudgetUse(
  { tx, org }: Work,
  department: Department,
  month: Month,
): Promise<BudgetUse> {
  const refs = monthsOfPeriod(month, department.budgetPeriod).map(each =>
    org.spendOf(department.id).doc(each),
  );
  return budgetUseOf(department.budgetAmount, await readAll(tx, refs));
}

export function addToMonth(
  { tx, org }: Work,
  departmentId: string,
  month: Month,
  { spent = 0, awaiting = 0, topUps = 0 }: Partial<Omit<MonthSpend, 'month'>>,
): void {
  if (spent === 0 && awaiting === 0 && topUps === 0) return;
  tx.set(
    org.spendOf(departmentId).doc(month),
    {
      month,
      spent: FieldValue.increment(spent),
      awaiting: FieldValue.increment(awaiting),
      topUps: FieldValue.increment(topUps),
    },
    { merge: true },
  );
}
