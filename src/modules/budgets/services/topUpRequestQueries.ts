import { limit, orderBy, query, where } from 'firebase/firestore';
import type { TopUpRequest } from '../../../../domain/budgets/topUpRequest';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

const requestsOf = (orgId: string) => orgCollection<TopUpRequest>(orgId, 'topUpRequests');

export function watchLatestRequestOf({ id, orgId }: User): Source<TopUpRequest[]> {
  return watchList(
    query(requestsOf(orgId), where('userId', '==', id), orderBy('createdAt', 'desc'), limit(1)),
  );
}

export function watchOldestOpenRequests(orgId: string, count: number): Source<TopUpRequest[]> {
  return watchList(
    query(requestsOf(orgId), where('open', '==', true), orderBy('createdAt'), limit(count)),
  );
}
