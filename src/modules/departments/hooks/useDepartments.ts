import type { Department } from '../../../../domain/departments/department';
import { canDecide, type User } from '../../../../domain/users/user';
import { watchDoc } from '../../../common/api/firestore';
import { alphabetical } from '../../../common/api/pages';
import { useArchivable, type ArchiveFilter } from '../../../common/hooks/useArchivable';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import {
  decidersOf,
  departmentsOf,
  watchDepartmentsApprovedBy,
} from '../services/departmentQueries';

export function useDepartment(id: string | null): Live<Department | null> {
  const { orgId } = useMembership().user;
  return useLive(['department', id], id ? watchDoc(departmentsOf(orgId), id) : null);
}

/** The departments whose chain the user is in. */
export function useMyTeams(): Live<Department[]> {
  const { user } = useMembership();
  return useLive(['myTeams'], canDecide(user) ? watchDepartmentsApprovedBy(user) : null);
}

/** For admins. */
export function useDepartmentList(filter: ArchiveFilter): Paged<Department> {
  return useArchivable(departmentsOf(useMembership().user.orgId), filter);
}

/** For admins. */
export function useActiveDepartments(search: string): Paged<Department> {
  return useDepartmentList({ search, active: true });
}

/** For admins: the people who can be put in a chain. */
export function useDeciders(search: string): Paged<User> {
  const { orgId } = useMembership().user;
  return usePaged(['deciders', search], alphabetical(decidersOf(orgId), search));
}
