import { query, where, type CollectionReference, type Query } from 'firebase/firestore';
import type { Location } from '../../../../domain/locations/location';
import type { User } from '../../../../domain/users/user';
import { orgCollection } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';

export function locationsOf(orgId: string): CollectionReference<Location> {
  return orgCollection(orgId, 'locations');
}

export function locationsOpenTo({ orgId, role, departmentId }: User): Query<Location> {
  const active = activeOnly(locationsOf(orgId));
  return role === 'admin' ? active : query(active, where('departmentId', '==', departmentId));
}
