import { createHash } from 'node:crypto';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';

/** Reads many documents in one round trip, leaving out those that do not exist. */
export async function readAll<T>(
  reader: Transaction | Firestore,
  refs: DocumentReference<T>[],
): Promise<T[]> {
  if (refs.length === 0) return [];
  const snapshots = await (reader as Transaction).getAll(...refs);
  return snapshots.map(snapshot => snapshot.data()).filter(data => data !== undefined);
}

export function rowsOf<T>(snapshot: QuerySnapshot<T>): T[] {
  return snapshot.docs.map(doc => doc.data());
}

/** `what` names the record in the refusal: "order". */
export function found<T>(snapshot: DocumentSnapshot<T>, what: string): T {
  const data = snapshot.data();
  if (data === undefined) throw new Refusal('notFound', `That ${what} does not exist`);
  return data;
}

/** The same parts always give the same id, so work that is repeated writes the same document. */
export function derivedId(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

export function hasStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.includes(error.code as GrpcStatus);
}

/** For a write of derived ids, where finding them there means that it was done before. */
export async function unlessDoneBefore(write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}
