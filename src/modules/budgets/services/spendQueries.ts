import { query, where } from 'firebase/firestore';
import type { MonthSpend } from '../../../../domain/budgets/budget';
import type { Department } from '../../../../domain/departments/department';
import type { Month } from '../../../../domain/time/calendar';
import { orgCollection, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

export function watchSpend({ id, orgId }: Department, months: Month[]): Source<MonthSpend[]> {
  const spend = orgCollection<MonthSpend>(orgId, `departments/${id}/spend`);
  return watchList(query(spend, where('month', 'in', months)));
}
