import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import type { QuotedLine } from '../../../domain/cart/quote';
import type { Item } from '../../../domain/catalog/item';
import { thumbnailOf } from '../../../domain/files/storedFile';
import type { OrderLine } from '../../../domain/orders/orderLine';
import { copiesProblem } from '../../../domain/personalisation/dataRun';
import { proofUrlOf } from '../../../domain/personalisation/lineArtwork';
import { declaredValues, photoIdsIn } from '../../../domain/personalisation/values';
import { imagesRefusal } from '../../../domain/templates/printBudget';
import { readAll } from '../common/documents';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import { attachToOrder } from '../files/fileAccess';
import { rowsPassed, runRef, type RunRecord } from './dataRuns';
import { frozenRef } from './frozenArtwork';
import { readCurrentTemplate } from './itemTemplate';
import { readOwnFiles } from './personalFiles';
import { openPreflight } from './preflight';

export interface Submission {
  call: Call;
  work: Work;
  orderId: string;
}

interface CheckedLine {
  frozen: Pick<OrderLine, 'personalisation' | 'artwork' | 'proofUrl'>;
  problem: string | null;
}

interface CheckedArtwork {
  /** By line id. */
  checked: Map<string, CheckedLine>;
  write: () => void;
}

async function freezeTemplate(
  { call, work, orderId }: Submission,
  item: Item,
  lines: QuotedLine[],
): Promise<CheckedArtwork> {
  const { tx, org } = work;
  const runRefs = uniq(lines.flatMap(line => line.dataRunId ?? [])).map(id => runRef(org, id));
  const [{ version, kit, source, sourceId }, runs] = await Promise.all([
    readCurrentTemplate(tx, org, item),
    readAll(tx, runRefs),
  ]);
  const { fields, trim, bleed } = source.design;
  const typed = lines
    .filter(line => !line.dataRunId)
    .map(line => declaredValues(fields, line.personalisation));
  const photoIds = [...photoIdsIn(fields, typed), ...runs.flatMap(record => record.photoIds)];
  const files = await readOwnFiles(tx, call, call.user.id, [
    ...photoIds.flatMap(id => [id, thumbnailOf(id)]),
    ...runs.map(({ run }) => run.fileId),
  ]);
  const owned = new Map(files.map(file => [file.id, file]));
  const photosNamed = (ids: string[]) => ids.flatMap(id => owned.get(id)?.image ?? []);
  const preflight = typed.length > 0 && (await openPreflight(call, source, photosNamed(photoIds)));

  function runProblem(record: RunRecord | undefined, qty: number): string | null {
    if (!record || ![record.run.fileId, ...record.photoIds].every(id => owned.has(id))) {
      return 'Its rows have expired. Edit it and choose the data again';
    }
    return rowsPassed(record, sourceId) < record.run.rowCount
      ? 'Its rows have not all passed their check against today’s design. Edit it to see them'
      : copiesProblem(record.run, qty);
  }

  function check(line: QuotedLine): CheckedLine {
    const record = runs.find(({ run }) => run.id === line.dataRunId);
    const personalisation = declaredValues(fields, record?.firstRow ?? line.personalisation);
    const artwork = {
      templateId: version.templateId,
      templateVersion: version.number,
      sourceId,
      piece: { width: trim.width, height: trim.height, bleed },
      photos: photosNamed(record?.photoIds ?? photoIdsIn(fields, [personalisation])),
      run: record?.run ?? null,
    };
    const photoFiles = artwork.photos.flatMap(({ fileId }) => owned.get(fileId) ?? []);
    return {
      frozen: { personalisation, artwork, proofUrl: proofUrlOf(orderId, line.id) },
      problem:
        preflight && !line.dataRunId
          ? (preflight(personalisation)[0] ?? imagesRefusal('photos', photoFiles)?.message ?? null)
          : runProblem(record, line.qty),
    };
  }

  const write = (): void => {
    tx.set(frozenRef(org, orderId, sourceId), { source, iccProfile: kit.iccProfile });
    for (const file of files) attachToOrder(work, file, orderId);
    for (const { run } of runs) tx.update(runRef(org, run.id), { expiresAt: null });
  };
  return { checked: new Map(lines.map(line => [line.id, check(line)])), write };
}

/** Preflights the lines of templated items. It reads nothing for any other line. */
export async function freezeArtwork(
  submission: Submission,
  quoted: QuotedLine[],
): Promise<CheckedArtwork> {
  const byTemplate = groupBy(quoted, line => line.item?.templateId ?? '');
  const groups = await Promise.all(
    Object.values(byTemplate).flatMap(lines => {
      const item = lines[0]?.item;
      return item?.templateId ? [freezeTemplate(submission, item, lines)] : [];
    }),
  );
  return {
    checked: new Map(groups.flatMap(group => [...group.checked])),
    write: () => groups.forEach(group => group.write()),
  };
}
