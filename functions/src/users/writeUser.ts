import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { invalidField } from '../../../domain/calls/refusal';
import { chainMemberOf, type Department } from '../../../domain/departments/department';
import { locationLabel } from '../../../domain/locations/location';
import {
  ADDRESS_TAKEN_ELSEWHERE,
  LAST_ADMIN,
  USER_LABELS,
  type UserEdit,
  type UserFields,
} from '../../../domain/users/contracts';
import { ROLE_NAMES, type User } from '../../../domain/users/user';
import { cancelPasswordLink } from '../auth/passwordLinks';
import { readAll, rowsOf } from '../common/documents';
import { readForEdit, requireUnique, writeEdit, type Described } from '../common/edits';
import type { Work } from '../common/work';
import { addressOwnerRef } from './addresses';
import { activeAdmins } from './admins';
import { queueInvitation } from './invitations';

async function requireFreeAddress(work: Work, before: User | null, email: string): Promise<void> {
  if (before?.email === email) return;
  const message = 'Another user already has this address';
  await requireUnique(work, work.org.users, before, { field: 'email', value: email, message });
  const owner = await work.tx.get(addressOwnerRef(work.org, email));
  if (owner.exists) throw invalidField('email', ADDRESS_TAKEN_ELSEWHERE);
}

async function requireAnAdminLeft(
  work: Work,
  before: User | null,
  fields: UserFields,
): Promise<void> {
  const isActiveAdmin = (user: UserFields): boolean => user.active && user.role === 'admin';
  if (!before || !isActiveAdmin(before) || isActiveAdmin(fields)) return;
  const admins = await work.tx.get(activeAdmins(work.org).limit(2));
  if (admins.size < 2) throw invalidField(fields.active ? 'role' : 'active', LAST_ADMIN);
}

/** Checks the department and location, and gives the way to describe the user with their names. */
async function readPlaces(
  { tx, org }: Work,
  before: User | null,
  fields: UserFields,
): Promise<(user: User) => Described> {
  type Place = 'departmentId' | 'locationId';
  const ids = (place: Place): string[] => uniq(compact([before?.[place], fields[place]]));
  const [departments, locations] = await Promise.all([
    readAll(
      tx,
      ids('departmentId').map(id => org.departments.doc(id)),
    ),
    readAll(
      tx,
      ids('locationId').map(id => org.locations.doc(id)),
    ),
  ]);

  const requireOpen = (
    place: Place,
    records: { id: string; active: boolean }[],
    what: string,
  ): void => {
    const id = fields[place];
    if (id === null || id === before?.[place]) return;
    const record = records.find(each => each.id === id);
    if (record?.active) return;
    throw invalidField(place, `That ${what} ${record ? 'is archived' : 'does not exist'}`);
  };
  requireOpen('departmentId', departments, 'department');
  requireOpen('locationId', locations, 'location');

  return user => {
    const location = locations.find(({ id }) => id === user.locationId);
    return {
      [USER_LABELS.displayName]: user.displayName,
      [USER_LABELS.email]: user.email,
      [USER_LABELS.role]: ROLE_NAMES[user.role],
      [USER_LABELS.departmentId]:
        departments.find(({ id }) => id === user.departmentId)?.name ?? '',
      [USER_LABELS.locationId]: location ? locationLabel(location) : '',
      [USER_LABELS.active]: user.active ? 'Yes' : 'No',
    };
  };
}

/** The departments whose copy of this approver the edit puts out of date. */
async function readOutdatedChains(
  { tx, org }: Work,
  before: User | null,
  fields: UserFields,
): Promise<Department[]> {
  if (!before || isEqual(chainMemberOf(before), chainMemberOf({ ...before, ...fields }))) return [];
  return rowsOf(await tx.get(org.departments.where('approvalChain', 'array-contains', before.id)));
}

/** The Firestore half of saving a user. It reads, so the caller's own writes come after it. */
export async function writeUser(work: Work, { target, ...fields }: UserEdit): Promise<User> {
  const { tx, org } = work;
  const { email } = fields;
  const before = await readForEdit(work, org.users, target, 'user');
  await requireFreeAddress(work, before, email);
  await requireAnAdminLeft(work, before, fields);
  const describe = await readPlaces(work, before, fields);
  const outdated = await readOutdatedChains(work, before, fields);

  const newAddress = before?.email !== email;
  const user = writeEdit(work, org.users, {
    kind: 'user',
    before,
    fields: newAddress ? { ...fields, invited: true } : fields,
    labels: [fields.displayName, email],
    describe,
  });

  if (newAddress) tx.create(addressOwnerRef(org, email), { email, orgId: org.id });
  if (before && newAddress) tx.delete(addressOwnerRef(org, before.email));
  if (before && (newAddress || !user.active)) cancelPasswordLink(work, user.id);
  if (user.active && user.invited && (newAddress || !before.active)) {
    queueInvitation(work, user, `version ${user.version}`);
  }
  for (const { id, approvers } of outdated) {
    tx.update(org.departments.doc(id), {
      approvers: approvers.map(member => (member.id === user.id ? chainMemberOf(user) : member)),
    });
  }
  return user;
}
