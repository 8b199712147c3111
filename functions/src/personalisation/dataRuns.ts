import type { DocumentReference } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';
import { Refusal } from '../../../domain/calls/refusal';
import type { Item } from '../../../domain/catalog/item';
import { LIMITS } from '../../../domain/limits';
import {
  MOST_PIECES_IN_A_SET,
  setSizeOf,
  type DataRow,
  type DataRun,
  type FailingRow,
} from '../../../domain/personalisation/dataRun';
import {
  declaredValues,
  photoIdsIn,
  type Personalisation,
} from '../../../domain/personalisation/values';
import { formatCount } from '../../../domain/words';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext } from '../common/work';
import { readCurrentTemplate, type CurrentTemplate } from './itemTemplate';
import { readJson, storeJson, UNORDERED_LIFE } from './personalFiles';
import { readOwnPhotos } from './photos';
import { openPreflight } from './preflight';

export interface RunRecord {
  run: DataRun;
  ownerId: string;
  firstRow: Personalisation;
  photoIds: string[];
  /** How many rows, from the first, have passed preflight, and against what. */
  passed: { sourceId: string; rows: number } | null;
  expiresAt: Date | null;
}

export function runRef(org: OrgStore, id: string): DocumentReference<RunRecord> {
  return org.collection<RunRecord>('dataRuns').doc(id);
}

export function rowsPassed({ passed }: RunRecord, sourceId: string): number {
  return passed?.sourceId === sourceId ? passed.rows : 0;
}

export function readRows(context: OrgContext, { fileId }: DataRun): Promise<DataRow[]> {
  return readJson(context, fileId);
}

function requireWithinLimits(rows: DataRow[]): void {
  const over = (limit: string): Refusal =>
    new Refusal('overLimit', `One line can print at most ${limit}`);
  if (rows.length === 0) throw new Refusal('invalid', 'There are no rows to print');
  if (rows.length > LIMITS.importRows) throw over(`${formatCount(LIMITS.importRows)} rows`);
  const uncounted = rows.find(({ copies }) => !Number.isInteger(copies) || copies < 1);
  if (uncounted) throw new Refusal('invalid', `${uncounted.label} needs at least one copy`);
  if (setSizeOf(rows) > MOST_PIECES_IN_A_SET) {
    throw over(`${formatCount(MOST_PIECES_IN_A_SET)} pieces when its rows differ in their copies`);
  }
  if (sumBy(rows, row => sumBy(Object.values(row.values), 'length')) > LIMITS.uploadBytes) {
    throw over(`${LIMITS.uploadBytes / 2 ** 20} MB of text`);
  }
}

export async function storeRun(
  context: OrgContext,
  { name, ownerId, photoIds }: Pick<RunRecord, 'ownerId' | 'photoIds'> & { name: string },
  rows: DataRow[],
): Promise<RunRecord> {
  requireWithinLimits(rows);
  const file = { name, access: 'owner', ownerId, lifeMs: UNORDERED_LIFE } as const;
  const id = await storeJson(context, file, rows);
  const record: RunRecord = {
    run: { id, name, fileId: id, rowCount: rows.length, setSize: setSizeOf(rows) },
    ownerId,
    firstRow: rows[0]?.values ?? {},
    photoIds,
    passed: null,
    expiresAt: new Date(context.clock.now() + UNORDERED_LIFE),
  };
  await runRef(context.org, id).create(record);
  return record;
}

/** Preflights rows until time is up, and notes how far the run is now known to be printable. */
export async function checkRows(
  context: OrgContext,
  { record, rows, template }: { record: RunRecord; rows: DataRow[]; template: CurrentTemplate },
  { fromRow = 0, forMs = Infinity } = {},
): Promise<{ failing: FailingRow[]; nextRow: number }> {
  const { source, sourceId } = template;
  const photos = await readOwnPhotos(context, record.ownerId, record.photoIds);
  const preflight = await openPreflight(context, source, photos);

  const stopAt = performance.now() + forMs;
  const failing: FailingRow[] = [];
  let nextRow = fromRow;
  for (const { label, values, fault } of rows.slice(fromRow)) {
    const reasons = fault ? [fault] : preflight(values);
    if (reasons.length > 0) failing.push({ index: nextRow, label, reasons });
    nextRow++;
    if (performance.now() > stopAt) break;
  }

  if (fromRow === rowsPassed(record, sourceId)) {
    const passed = { sourceId, rows: failing[0]?.index ?? nextRow };
    await runRef(context.org, record.run.id).update({ passed });
  }
  return { failing, nextRow };
}

/** Stores rows, keeping only the values that the template declares. */
export function storeRunFor(
  context: OrgContext,
  { source }: CurrentTemplate,
  given: { name: string; ownerId: string; rows: DataRow[] },
): Promise<RunRecord> {
  const { fields } = source.design;
  const rows = given.rows.map(row => ({ ...row, values: declaredValues(fields, row.values) }));
  const values = rows.map(row => row.values);
  return storeRun(context, { ...given, photoIds: photoIdsIn(fields, values) }, rows);
}

/**
 * Makes a run and preflights all of it, which for thousands of rows is work for a job. If none
 * fails, its owner can order it as a line whose quantity is the sum of the rows' copies.
 */
export async function makeDataRun(
  context: OrgContext,
  item: Pick<Item, 'name' | 'templateId'>,
  given: { name: string; ownerId: string; rows: DataRow[] },
): Promise<{ run: DataRun; failing: FailingRow[] }> {
  const template = await readCurrentTemplate(context.db, context.org, item);
  const record = await storeRunFor(context, template, given);
  const { failing } = await checkRows(context, { record, rows: given.rows, template });
  return { run: record.run, failing };
}
