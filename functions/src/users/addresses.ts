import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { claimsSchema } from '../../../domain/users/user';
import { derivedId, readAll } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext } from '../common/work';

/** The most that Auth looks up in one request. */
const LOOKUP_SIZE = 100;

interface AddressOwner {
  email: string;
  orgId: string;
}

/** Written with the user, so that two organisations cannot invite one address at the same time. */
export function addressOwnerRef(org: OrgStore, email: string): DocumentReference<AddressOwner> {
  const owners = org.ref.firestore.collection('addressOwners');
  return owners.doc(derivedId(email)) as DocumentReference<AddressOwner>;
}

/** Undefined for an account that somebody made for themselves with the public API key. */
export function orgIdOf(account: UserRecord): string | undefined {
  return claimsSchema.safeParse(account.customClaims).data?.orgId;
}

/** Those of the addresses that belong to another organisation. */
export async function addressesTakenElsewhere(
  { auth, db, org }: OrgContext,
  emails: string[],
): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const some of chunk(emails, LOOKUP_SIZE)) {
    const refs = some.map(email => addressOwnerRef(org, email));
    const [{ users }, owners] = await Promise.all([
      auth.getUsers(some.map(email => ({ email }))),
      readAll(db, refs),
    ]);
    const accounts = users.map(account => ({ email: account.email, orgId: orgIdOf(account) }));
    for (const { email, orgId } of [...accounts, ...owners]) {
      if (email && orgId && orgId !== org.id) taken.add(email);
    }
  }
  return taken;
}
