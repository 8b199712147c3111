import type { User } from '../../../../domain/users/user';
import { alphabetical } from '../../../common/api/pages';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { usersIn, type UserGroup } from '../services/userQueries';

export function useUsers(group: UserGroup, search: string): Paged<User> {
  const { orgId } = useMembership().user;
  return usePaged(['users', group, search], alphabetical(usersIn(orgId, group), search));
}
