import { monthsOfPeriod } from '../../../../domain/budgets/periods';
import type { TopUp } from '../../../../domain/budgets/topUp';
import type { Department } from '../../../../domain/departments/department';
import { monthOf } from '../../../../domain/time/calendar';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useNow } from '../../../common/hooks/useNow';
import { useMembership } from '../../../stores/membership';
import { watchTopUps } from '../services/topUpQueries';

/** For admins: the top-ups of the current period, newest first. */
export function useTopUps(department: Department): Live<TopUp[]> {
  const thisMonth = monthOf(useNow(), useMembership().organisation.timeZone);
  const months = monthsOfPeriod(thisMonth, department.budgetPeriod);
  return useLive(['topUps', department.id, months], watchTopUps(department, months));
}
