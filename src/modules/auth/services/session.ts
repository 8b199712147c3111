import { FirebaseError } from 'firebase/app';
import {
  onIdTokenChanged,
  signInWithEmailAndPassword,
  signOut,
  type User as Account,
} from 'firebase/auth';
import isEqual from 'lodash/isEqual';
import { Refusal } from '../../../../domain/calls/refusal';
import { CROPMARK_BRANDING } from '../../../../domain/organisation/organisation';
import { claimsSchema } from '../../../../domain/users/user';
import { unreachable, withTimeout } from '../../../common/api/failures';
import { queryCache } from '../../../common/api/queryCache';
import { openCopy, wipeDevice } from '../../../common/offline/currentCopy';
import { forgetAllKept } from '../../../common/offline/queryCopy';
import { appServices } from '../../../services/appServices';
import { applyBranding } from '../../../stores/brandingStore';
import { useSessionStore, type Identity, type Session } from '../../../stores/sessionStore';
import { readOpeningData } from '../../offline/services/openingData';
import { readSavedIdentity, saveIdentity } from './savedIdentity';

export const ACCOUNT_DISABLED = 'Account disabled';
const WRONG_SIGN_IN = 'Wrong email or password';
const SIGN_IN_AGAIN = 'Your session has ended. Sign in again';

const AUTH_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_SIGN_IN,
  'auth/invalid-email': WRONG_SIGN_IN,
  // A project with email enumeration protection turned off gives these two instead.
  'auth/user-not-found': WRONG_SIGN_IN,
  'auth/wrong-password': WRONG_SIGN_IN,
  'auth/user-disabled': ACCOUNT_DISABLED,
  'auth/user-token-expired': SIGN_IN_AGAIN,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again',
};

export function authRefusal(error: unknown): Refusal {
  const message = error instanceof FirebaseError && AUTH_MESSAGES[error.code];
  return message ? new Refusal('signedOut', message) : unreachable();
}

const identityOf = (session: Session): Identity | undefined =>
  session.status === 'signedIn' ? session.identity : undefined;

let wiped = Promise.resolve();

function setSession(session: Session): void {
  const before = useSessionStore.getState().session;
  if (isEqual(before, session)) return;
  const [previous, next] = [identityOf(before), identityOf(session)];

  // Tablets are shared: nothing of one person's may be left for the next.
  if (previous ? previous.id !== next?.id : before.status === 'starting' && !next) {
    applyBranding(CROPMARK_BRANDING);
    queryCache.clear();
    wiped = wipeDevice();
  }
  if (next && next.id !== previous?.id) openCopy(next.id);
  // What was kept under another role or department may no longer be theirs to see.
  else if (next) void forgetAllKept().then(() => queryCache.invalidateQueries());
  useSessionStore.setState({ session });
  void wiped.then(
    () => next && useSessionStore.getState().session === session && saveIdentity(next),
  );
}

export async function endSession(reason: string | null = null): Promise<void> {
  setSession({ status: 'signedOut', reason });
  await signOut(appServices().firebase.auth);
}

async function adopt(account: Account): Promise<void> {
  const token = await withTimeout(account.getIdTokenResult());
  if (appServices().firebase.auth.currentUser?.uid !== account.uid) return;
  const claims = claimsSchema.safeParse(token.claims).data;
  if (claims?.active) setSession({ status: 'signedIn', identity: { ...claims, id: account.uid } });
  else
    await endSession(claims ? ACCOUNT_DISABLED : 'No access. Ask an administrator to invite you');
}

const status = (): Session['status'] => useSessionStore.getState().session.status;

async function follow(account: Account | null): Promise<void> {
  try {
    if (account) await adopt(account);
    else if (status() === 'starting') setSession({ status: 'signedOut', reason: null });
    else if (status() === 'signedIn') setSession({ status: 'signedOut', reason: SIGN_IN_AGAIN });
  } catch (error) {
    if (status() === 'signedIn') return;
    setSession({ status: 'signedOut', reason: authRefusal(error).message });
  }
}

/**
 * Opens as whoever was signed in last, since Firebase says nothing until its own request has been
 * answered or has timed out. From then on the session keeps in step with the ID token.
 */
export function watchSession(): () => void {
  const resumed = readSavedIdentity().then(async identity => {
    if (!identity || status() !== 'starting') return;
    openCopy(identity.id);
    await readOpeningData(identity);
    if (status() === 'starting') setSession({ status: 'signedIn', identity });
  });
  return onIdTokenChanged(
    appServices().firebase.auth,
    account => void resumed.then(() => follow(account)),
  );
}

/** Fetches the current claims, and ends the session if the account no longer allows one. */
export async function refreshIdentity(): Promise<void> {
  try {
    await appServices().firebase.auth.currentUser?.getIdToken(true);
  } catch (error) {
    const { message } = authRefusal(error);
    if (message === ACCOUNT_DISABLED || message === SIGN_IN_AGAIN) await endSession(message);
  }
}

export async function signIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  const { auth } = appServices().firebase;
  setSession({ status: 'signedOut', reason: null });
  try {
    const { user } = await withTimeout(signInWithEmailAndPassword(auth, email.trim(), password));
    await adopt(user);
  } catch (error) {
    throw authRefusal(error);
  }
}
