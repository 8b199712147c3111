import { GrpcStatus } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { Refusal } from '../../../../domain/calls/refusal';
import {
  countOutcomes,
  type ImportRun,
  type RowReport,
} from '../../../../domain/spreadsheets/imports';
import { found, hasStatus } from '../../common/documents';
import type { JobKind } from '../../common/feature';
import { transact, type OrgContext, type Work } from '../../common/work';
import { kindNamed } from '../kinds';
import { refusedRow, type PlannedRow } from './importKind';
import { importRef, readNextRows, refusalsOf } from './importStore';

/** The count moves in the transaction that writes the rows, so none is written twice or missed. */
function advance(
  context: OrgContext,
  run: ImportRun,
  rows: RowReport[],
  write: (work: Work) => unknown,
): Promise<ImportRun> {
  const progress = { done: run.done + rows.length, counts: countOutcomes(rows, run.counts) };
  return transact(context, run.actor, async work => {
    const ref = importRef(work.org, run.id);
    const stored = found(await work.tx.get(ref), 'import');
    // A commit whose answer was lost is tried again.
    if (stored.done >= progress.done) return { ...stored, done: progress.done };
    await write(work);
    work.tx.update(ref, progress);
    return { ...run, ...progress };
  });
}

async function applyRows(
  context: OrgContext,
  run: ImportRun,
  rows: PlannedRow[],
): Promise<ImportRun> {
  const changes = rows.map(row => row.change);
  try {
    const kind = kindNamed(run.request.kind);
    return await advance(context, run, rows, work => kind.apply(work, changes));
  } catch (error) {
    const isRefused = error instanceof Refusal && !error.retryable;
    // Firestore reports a transaction over its 10 MiB, index entries included, as a bad argument.
    if (rows.length > 1 && (isRefused || hasStatus(error, GrpcStatus.INVALID_ARGUMENT))) {
      for (const row of rows) run = await applyRows(context, run, [row]);
      return run;
    }
    if (!isRefused) throw error;
    const refused = rows.map(row => refusedRow(row, error.message));
    const ref = refusalsOf(context.org, run.id).doc(`late-${run.done}`);
    return advance(context, run, refused, ({ tx }) => tx.set(ref, { rows: refused }));
  }
}

export const importJob: JobKind<null> = {
  name: 'import',
  lane: 'light',
  async step(context, job) {
    let run = found(await importRef(context.org, job.id).get(), 'import');
    const { rowsPerTransaction } = kindNamed(run.request.kind);
    for (const rows of chunk(await readNextRows(context, run), rowsPerTransaction)) {
      run = await applyRows(context, run, rows);
    }
    const { done, total } = run;
    return { state: null, progress: { done, total }, finished: done === total };
  },
};
