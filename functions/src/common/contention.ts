import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { hasStatus } from './documents';
import { inTurn } from './inTurn';

const PASSING_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
];

/** Whether the same work may succeed if it is tried again. */
export function isPassingFault(error: unknown): boolean {
  // A transaction that has lost its locks is reported as a bad argument.
  const lapsed =
    hasStatus(error, GrpcStatus.INVALID_ARGUMENT) &&
    /transaction (has expired|is invalid)/i.test(String(error));
  return lapsed || hasStatus(error, ...PASSING_STATUSES);
}

/**
 * Transactions that collided would collide again if they all retried together, so after a first
 * attempt those of one `line` in this process take turns.
 */
export async function runContendedTransaction<T>(
  db: Firestore,
  line: string,
  attempt: (tx: Transaction) => Promise<T>,
): Promise<T> {
  try {
    return await db.runTransaction(attempt, { maxAttempts: 1 });
  } catch (error) {
    if (!isPassingFault(error)) throw error;
  }
  return inTurn(line, () => db.runTransaction(attempt));
}
