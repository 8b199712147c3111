import type { CollectionReference } from 'firebase-admin/firestore';
import type { DeliveryProblem } from '../../../domain/deliveries/problem';
import type { OrgStore } from '../common/orgStore';

export const PROBLEM_REPORTED = 'order.problemReported';
export const PROBLEM_ANSWERED = 'order.problemAnswered';

export function problemsOf(org: OrgStore): CollectionReference<DeliveryProblem> {
  return org.collection('deliveryProblems');
}
