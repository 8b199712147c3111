import { limit, query } from 'firebase/firestore';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { mapSource } from '../../../common/api/source';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';

type Records = 'orders' | 'departments' | 'locations' | 'items' | 'users';

/** For admins: whether the organisation has that many yet. It reads no more than that. */
export function useHasRecords(records: Records, atLeast = 1): Live<boolean> {
  const { orgId } = useMembership().user;
  const some = watchList(query(orgCollection(orgId, records), limit(atLeast)));
  return useLive(
    ['hasRecords', records, atLeast],
    mapSource(some, rows => rows.length === atLeast),
  );
}
