import { query, where, type CollectionReference, type Query } from 'firebase/firestore';
import type { Location } from '../../../../domain/locations/location';
import {
  STORE_ATTRIBUTES_ID,
  type StoreAttribute,
  type StoreAttributeSettings,
} from '../../../../domain/locations/storeAttributes';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchDoc } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import { mapSource, type Source } from '../../../common/api/source';

export function locationsOf(orgId: string): CollectionReference<Location> {
  return orgCollection(orgId, 'locations');
}

export function locationsOpenTo({ orgId, role, departmentId }: User): Query<Location> {
  const active = activeOnly(locationsOf(orgId));
  return role === 'admin' ? active : query(active, where('departmentId', '==', departmentId));
}

export function watchStoreAttributes(orgId: string): Source<StoreAttribute[]> {
  const settings = orgCollection<StoreAttributeSettings>(orgId, 'adminSettings');
  return mapSource(watchDoc(settings, STORE_ATTRIBUTES_ID), saved => saved?.attributes ?? []);
}
