import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';
import { Refusal, type RefusalCode } from '../../../domain/calls/refusal';

const STATUSES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  noAccess: 'permission-denied',
  invalid: 'invalid-argument',
  notFound: 'not-found',
  overLimit: 'resource-exhausted',
  requestReused: 'already-exists',
  busy: 'aborted',
};

/** Anything but a refusal passes through, to be logged and reported as internal. */
export function toHttpsError(error: unknown): unknown {
  if (!(error instanceof Refusal)) return error;
  const { code, message, fields, data } = error;
  const details = { code, message, fields, data };
  return new HttpsError(STATUSES[code] ?? 'failed-precondition', message, details);
}
