import { monthsOfPeriod } from '../../../../domain/budgets/periods';
import type { TopUp } from '../../../../domain/budgets/topUp';
import type { Department } from '../../../../domain/departments/department';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useThisMonth } from '../../../stores/membership';
import { watchTopUps } from '../services/topUpQueries';

/** For admins: the top-ups of the current period, newest first. */
export function useTopUps(department: Department): Live<TopUp[]> {
  const months = monthsOfPeriod(useThisMonth(), department.budgetPeriod);
  return useLive(['topUps', department.id, months], watchTopUps(department, months));
}
