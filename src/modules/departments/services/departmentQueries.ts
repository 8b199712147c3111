import { query, where, type CollectionReference, type Query } from 'firebase/firestore';
import type { Department } from '../../../../domain/departments/department';
import { DECIDERS, type User } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import type { Source } from '../../../common/api/source';

export function departmentsOf(orgId: string): CollectionReference<Department> {
  return orgCollection(orgId, 'departments');
}

export function watchDepartmentsApprovedBy({ id, orgId }: User): Source<Department[]> {
  return watchList(query(departmentsOf(orgId), where('approvalChain', 'array-contains', id)));
}

export function decidersOf(orgId: string): Query<User> {
  return query(activeOnly(orgCollection<User>(orgId, 'users')), where('role', 'in', DECIDERS));
}
