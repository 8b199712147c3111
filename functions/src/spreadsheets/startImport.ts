import { Refusal } from '../../../domain/calls/refusal';
import type { startImportCall } from '../../../domain/spreadsheets/contracts';
import { countOutcomes } from '../../../domain/spreadsheets/imports';
import { countOf } from '../../../domain/words';
import { derivedId } from '../common/documents';
import type { Handler } from '../common/feature';
import { startJob } from '../jobs/queue';
import { importJob } from './importing/importJob';
import { importRef, stageRows } from './importing/importStore';
import { planImport } from './importing/planImport';
import { kindNamed } from './kinds';

const OUTDATED = 'Some records changed after the preview was made. Check it again, then import';

/** Plans again, and goes ahead only if that gives exactly what the preview showed. */
export const startImport: Handler<typeof startImportCall> = async (call, input) => {
  const { fingerprint: previewed, ...request } = input;
  const kind = kindNamed(request.kind);
  const { fingerprint, fileName, rows, unfinished } = await planImport(call, kind, request);
  const id = derivedId(call.user.id, call.requestId, fingerprint);
  const settled = rows.filter(row => row.change === undefined);
  const total = rows.length - settled.length;
  if (fingerprint === previewed && total > 0) await stageRows(call, { id, fileName }, rows);

  return call.commit(work => {
    if (fingerprint !== previewed) throw new Refusal('stale', OUTDATED);
    if (total === 0) throw new Refusal('invalid', 'This file has nothing to create or change');
    work.tx.create(importRef(work.org, id), {
      id,
      title: kind.title,
      fileName,
      request,
      actor: { id: call.user.id, displayName: call.user.displayName },
      total,
      done: 0,
      counts: countOutcomes(settled),
      unfinished,
      createdAt: work.now,
    });
    startJob(work, importJob, { id, title: `Import of ${fileName}`, state: null, total });
    work.record({
      type: 'import.started',
      title: 'Import started',
      detail: `${kind.title}: ${countOf(total, 'row')}`,
      subject: { kind: 'import', id, name: fileName },
    });
    return { importId: id };
  });
};
