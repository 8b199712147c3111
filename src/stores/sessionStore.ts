import { create } from 'zustand';
import type { Claims } from '../../domain/users/user';

/** Who the ID token says is signed in. */
export interface Identity extends Claims {
  id: string;
}

export type Session =
  | { status: 'starting' }
  /** `reason` says why, if the user did not ask for it. */
  | { status: 'signedOut'; reason: string | null }
  | { status: 'signedIn'; identity: Identity };

interface SessionState {
  session: Session;
}

export const useSessionStore = create<SessionState>(() => ({ session: { status: 'starting' } }));
