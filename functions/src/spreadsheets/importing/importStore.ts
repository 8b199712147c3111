import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import type { ImportRun, RowReport } from '../../../../domain/spreadsheets/imports';
import { DAY } from '../../../../domain/time/durations';
import type { OrgStore } from '../../common/orgStore';
import type { OrgContext } from '../../common/work';
import { readFile, storeFile } from '../../files/fileStore';
import type { PlannedRow } from './importKind';

const ROWS_PER_BATCH = 300;
const STAGED_LIFE = 30 * DAY;

export function importRef(org: OrgStore, importId: string): DocumentReference<ImportRun> {
  return org.collection<ImportRun>('imports').doc(importId);
}

export function refusalsOf(
  org: OrgStore,
  importId: string,
): CollectionReference<{ rows: RowReport[] }> {
  return org.collection(`imports/${importId}/refusals`);
}

/** Sets the rows aside in batches, so that a step reads only its own. */
export async function stageRows(
  context: OrgContext,
  { id, fileName }: Pick<ImportRun, 'id' | 'fileName'>,
  rows: PlannedRow[],
): Promise<void> {
  const toWrite = rows.filter(row => row.change !== undefined);
  const refused = rows.filter(row => row.outcome === 'refused');
  const file = { name: fileName, contentType: 'application/json', lifeMs: STAGED_LIFE };
  await Promise.all([
    ...chunk(toWrite, ROWS_PER_BATCH).map((batch, index) =>
      storeFile(
        context,
        { ...file, id: `${id}-${index}`, access: 'admins' },
        Buffer.from(JSON.stringify(batch)),
      ),
    ),
    ...chunk(refused, ROWS_PER_BATCH).map((batch, index) =>
      refusalsOf(context.org, id).doc(`preview-${index}`).set({ rows: batch }),
    ),
  ]);
}

/** What is left of the batch that the import has reached. */
export async function readNextRows(context: OrgContext, run: ImportRun): Promise<PlannedRow[]> {
  if (run.done === run.total) return [];
  const { bytes } = await readFile(context, `${run.id}-${Math.floor(run.done / ROWS_PER_BATCH)}`);
  return (JSON.parse(bytes.toString()) as PlannedRow[]).slice(run.done % ROWS_PER_BATCH);
}
