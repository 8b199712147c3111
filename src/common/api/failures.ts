import { FirebaseError } from 'firebase/app';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { SECOND } from '../../../domain/time/durations';

export const TIMEOUT_MS = 15 * SECOND;

export function unreachable(): Refusal {
  return new Refusal('unreachable', 'Cropmark did not answer. Check your connection and retry');
}

/** Whatever went wrong, as something that can be shown. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (!(error instanceof FirebaseError)) return unreachable();

  const { details } = error as { details?: Pick<Refusal, 'code' | 'message' | 'fields' | 'data'> };
  if (details?.code) return new Refusal(details.code, details.message, details);
  return /permission-denied|unauthenticated/.test(error.code) ? noAccess() : unreachable();
}

export function withTimeout<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unreachable()), TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
