import type { DocumentData, DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { inTurn } from '../common/inTurn';
import type { OrgStore } from '../common/orgStore';
import { untilRaceIsWon } from '../orders/counters';

/** Fails the batch if the document has changed, or appeared, since it was `seen`. */
export function writeIfUnchanged<T extends DocumentData>(
  batch: WriteBatch,
  seen: DocumentSnapshot<T>,
  data: T,
): void {
  if (seen.updateTime) batch.update(seen.ref, data, { lastUpdateTime: seen.updateTime });
  else batch.create(seen.ref, data);
}

/**
 * Reads, then commits if nothing that it relied on has changed, or else starts again. A
 * transaction would lock the orders that it read, and make their next step wait for a report.
 * A burst of events on one instance takes turns, since all but one would lose each race.
 */
export async function commitWithoutLocks(
  org: OrgStore,
  prepare: (batch: WriteBatch) => Promise<void>,
): Promise<void> {
  const commit = (): Promise<void> =>
    untilRaceIsWon(async () => {
      const batch = org.ref.firestore.batch();
      await prepare(batch);
      await batch.commit();
    });
  await inTurn(`reports ${org.id}`, commit);
}
