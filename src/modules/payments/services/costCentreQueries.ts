import type { CollectionReference } from 'firebase/firestore';
import type { CostCentre } from '../../../../domain/payments/costCentre';
import { orgCollection } from '../../../common/api/firestore';

export function costCentresOf(orgId: string): CollectionReference<CostCentre> {
  return orgCollection(orgId, 'costCentres');
}
