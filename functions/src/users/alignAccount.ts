import { randomBytes } from 'node:crypto';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import isEqual from 'lodash/isEqual';
import { claimsOf, type User } from '../../../domain/users/user';
import { busy } from '../common/answerCall';
import { found } from '../common/documents';
import type { OrgContext } from '../common/work';
import { orgIdOf } from './addresses';

const ATTEMPTS = 5;

/** Has every kind of character that a project's password policy can ask for. */
function passwordNobodyKnows(): string {
  return `${randomBytes(32).toString('base64url')}aA1!`;
}

async function writeAccount(auth: Auth, user: User): Promise<void> {
  const { id: uid, email } = user;
  const disabled = !user.active;
  const { users: accounts } = await auth.getUsers([{ uid }, { email }]);

  const stranger = accounts.find(account => account.uid !== uid);
  if (stranger) {
    if (orgIdOf(stranger)) throw new Error(`Account ${stranger.uid} holds the address of ${uid}`);
    // Anyone can make an account for any address, so its password is never adopted.
    await auth.deleteUser(stranger.uid);
  }

  const account =
    accounts.find(each => each.uid === uid) ?? (await auth.createUser({ uid, email, disabled }));
  if (account.email !== email) {
    // The old address may have been a mistake, and whoever reads it may have set the password.
    await auth.updateUser(uid, { email, emailVerified: false, password: passwordNobodyKnows() });
  }
  if (account.disabled !== disabled) await auth.updateUser(uid, { disabled });
  const claims = claimsOf(user);
  if (!isEqual(account.customClaims, claims)) await auth.setCustomUserClaims(uid, claims);
}

function lostRace(error: unknown): boolean {
  return error instanceof FirebaseAuthError && /already-exists|user-not-found/.test(error.code);
}

/**
 * Brings the Auth account into line with the user's record. A save does this at once, and its
 * trigger does it again in case the save died first. The two may run side by side.
 */
export async function alignAccount({ auth, org }: OrgContext, userId: string): Promise<void> {
  const read = async (): Promise<User> => found(await org.users.doc(userId).get(), 'user');
  let user = await read();
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    try {
      await writeAccount(auth, user);
    } catch (error) {
      if (lostRace(error)) continue;
      throw error;
    }
    const written = user.version;
    user = await read();
    if (user.version === written) return;
  }
  throw busy();
}
