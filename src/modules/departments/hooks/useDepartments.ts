import type { Department } from '../../../../domain/departments/department';
import { canDecide } from '../../../../domain/users/user';
import { watchDoc } from '../../../common/api/firestore';
import { activeOnly, alphabetical } from '../../../common/api/pages';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { departmentsOf, watchDepartmentsApprovedBy } from '../services/departmentQueries';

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
export function useActiveDepartments(search: string): Paged<Department> {
  const { orgId } = useMembership().user;
  const listing = alphabetical(activeOnly(departmentsOf(orgId)), search);
  return usePaged(['activeDepartments', search], listing);
}
