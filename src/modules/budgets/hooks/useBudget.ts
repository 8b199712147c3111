import { budgetUseOf, type BudgetUse } from '../../../../domain/budgets/budget';
import { monthsOfPeriod, periodLabel } from '../../../../domain/budgets/periods';
import type { Department } from '../../../../domain/departments/department';
import type { Month } from '../../../../domain/time/calendar';
import { useLive } from '../../../common/hooks/useLive';
import { together, type Loadable } from '../../../common/ui';
import { useThisMonth } from '../../../stores/membership';
import { useDepartment } from '../../departments/hooks/useDepartments';
import { watchSpend } from '../services/spendQueries';

export interface DepartmentBudget extends BudgetUse {
  department: Department;
  /** "January to March". */
  period: string;
}

/** A department's budget for the period that holds `inMonth`, or else for the current one. */
export function useBudget(
  departmentId: string | null,
  inMonth?: Month,
): Loadable<DepartmentBudget> {
  const thisMonth = useThisMonth();
  const month = inMonth ?? thisMonth;
  const record = useDepartment(departmentId);
  const department = record.data;
  const months = department ? monthsOfPeriod(month, department.budgetPeriod) : [];
  const spend = useLive(
    ['spend', departmentId, months],
    department ? watchSpend(department, months) : null,
  );

  const data =
    department && spend.data
      ? {
          ...budgetUseOf(department.budgetAmount, spend.data),
          department,
          period: periodLabel(month, department.budgetPeriod),
        }
      : undefined;
  return { ...together({ record, spend }), data };
}
