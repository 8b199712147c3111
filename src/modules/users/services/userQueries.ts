import { query, where, type Query } from 'firebase/firestore';
import type { Role, User } from '../../../../domain/users/user';
import { orgCollection } from '../../../common/api/firestore';

export type UserGroup = 'all' | Role | 'invited' | 'disabled';

export function usersIn(orgId: string, group: UserGroup): Query<User> {
  const users = orgCollection<User>(orgId, 'users');
  if (group === 'all') return users;
  if (group === 'invited') return query(users, where('invited', '==', true));
  if (group === 'disabled') return query(users, where('active', '==', false));
  return query(users, where('role', '==', group));
}
