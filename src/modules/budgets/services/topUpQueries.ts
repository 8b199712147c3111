import { query, where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import type { TopUp } from '../../../../domain/budgets/topUp';
import type { Department } from '../../../../domain/departments/department';
import type { Month } from '../../../../domain/time/calendar';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { mapSource, type Source } from '../../../common/api/source';

export function watchTopUps({ id, orgId }: Department, months: Month[]): Source<TopUp[]> {
  const inPeriod = query(
    orgCollection<TopUp>(orgId, 'topUps'),
    where('departmentId', '==', id),
    where('month', 'in', months),
  );
  return mapSource(watchList(inPeriod), topUps => sortBy(topUps, topUp => -topUp.at));
}
