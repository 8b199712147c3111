import { limit, orderBy, query, where } from 'firebase/firestore';
import type { DeliveryProblem } from '../../../../domain/deliveries/problem';
import { orgCollection, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

const oldestFirst = (orgId: string) =>
  query(orgCollection<DeliveryProblem>(orgId, 'deliveryProblems'), orderBy('createdAt'));

export function watchProblemsOf(orgId: string, orderId: string): Source<DeliveryProblem[]> {
  return watchList(query(oldestFirst(orgId), where('orderId', '==', orderId)));
}

export function watchOpenProblems(orgId: string, count: number): Source<DeliveryProblem[]> {
  return watchList(query(oldestFirst(orgId), where('open', '==', true), limit(count)));
}
