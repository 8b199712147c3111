import { useSessionStore } from '../stores/sessionStore';

let wanted: string | null = null;
let someoneSignedOut = false;

useSessionStore.subscribe(({ session }, before) => {
  if (before.session.status !== 'signedIn' || session.status === 'signedIn') return;
  someoneSignedOut = true;
  wanted = null;
});

/** Keeps a link that was opened before signing in. After a sign-out it is the last person's. */
export function rememberWantedPath(path: string): void {
  if (!someoneSignedOut) wanted = path;
}

export function wantedPath(): string | null {
  return wanted;
}
