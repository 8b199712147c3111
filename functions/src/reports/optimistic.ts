import { setTimeout } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { hasStatus } from '../common/documents';
import type { OrgStore } from '../common/orgStore';

const ATTEMPTS = 25;
const LOST_RACE = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Fails the batch if the document has changed, or appeared, since it was `seen`. */
export function writeIfUnchanged<T extends DocumentData>(
  batch: WriteBatch,
  seen: DocumentSnapshot<T>,
  data: T,
): void {
  if (seen.updateTime) batch.update(seen.ref, data, { lastUpdateTime: seen.updateTime });
  else batch.create(seen.ref, data);
}

type Prepare<T> = (batch: WriteBatch) => Promise<T>;

async function commitWithRetries<T>(org: OrgStore, prepare: Prepare<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    const batch = org.ref.firestore.batch();
    const result = await prepare(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS || !hasStatus(error, ...LOST_RACE)) throw error;
      await setTimeout(Math.random() * 50 * attempt);
    }
  }
}

/** The end of each organisation's line of commits in this process. */
const lines = new Map<string, Promise<unknown>>();

/**
 * Reads, then commits if nothing that it relied on has changed, or else starts again. A
 * transaction would lock the orders that it read, and make their next step wait for a report.
 * A burst of events on one instance takes turns, since all but one would lose each race.
 */
export async function commitWithoutLocks<T>(org: OrgStore, prepare: Prepare<T>): Promise<T> {
  const commit = (): Promise<T> => commitWithRetries(org, prepare);
  const turn = lines.get(org.id)?.then(commit, commit) ?? commit();
  lines.set(org.id, turn);
  try {
    return await turn;
  } finally {
    if (lines.get(org.id) === turn) lines.delete(org.id);
  }
}
