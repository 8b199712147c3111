import type { Query } from 'firebase-admin/firestore';
import type { User } from '../../../domain/users/user';
import type { OrgStore } from '../common/orgStore';

export function activeAdmins(org: OrgStore): Query<User> {
  return org.users.where('role', '==', 'admin').where('active', '==', true);
}
