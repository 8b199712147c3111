import { FirebaseError } from 'firebase/app';
import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';
import { invalidField, noAccess } from '../../../../domain/calls/refusal';
import { withTimeout } from '../../../common/api/failures';
import { appServices } from '../../../services/appServices';
import { authRefusal } from './session';

const NOT_CURRENT = ['current', 'This is not your current password'] as const;
const TOO_WEAK = ['next', 'Mix in capitals, digits and symbols, or make it longer'] as const;

const FIELD_PROBLEMS: Record<string, readonly [field: string, message: string]> = {
  'auth/invalid-credential': NOT_CURRENT,
  'auth/wrong-password': NOT_CURRENT,
  // A project can have a password policy stricter than ours.
  'auth/weak-password': TOO_WEAK,
  'auth/password-does-not-meet-requirements': TOO_WEAK,
};

/** This device stays signed in. Auth ends the sessions of the others. */
export async function changePassword(passwords: { current: string; next: string }): Promise<void> {
  const account = appServices().firebase.auth.currentUser;
  if (!account?.email) throw noAccess();
  try {
    const proof = EmailAuthProvider.credential(account.email, passwords.current);
    await withTimeout(reauthenticateWithCredential(account, proof));
    await withTimeout(updatePassword(account, passwords.next));
  } catch (error) {
    const problem = error instanceof FirebaseError && FIELD_PROBLEMS[error.code];
    throw problem ? invalidField(...problem) : authRefusal(error);
  }
}
