import { query, where, type CollectionReference } from 'firebase/firestore';
import type { Department } from '../../../../domain/departments/department';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

export function departmentsOf(orgId: string): CollectionReference<Department> {
  return orgCollection(orgId, 'departments');
}

export function watchDepartmentsApprovedBy({ id, orgId }: User): Source<Department[]> {
  return watchList(query(departmentsOf(orgId), where('approvalChain', 'array-contains', id)));
}
