import { query, where } from 'firebase/firestore';
import type { Activity } from '../../../../domain/activity/activity';
import { orgCollection } from '../../../common/api/firestore';
import { matching, type Listing } from '../../../common/api/pages';

export function newestActivity(
  orgId: string,
  kind: string | null,
  search: string,
): Listing<Activity> {
  const all = matching(orgCollection<Activity>(orgId, 'activity'), search);
  const records = kind ? query(all, where('subject.kind', '==', kind)) : all;
  return { records, by: 'at', direction: 'desc' };
}
