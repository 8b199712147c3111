import type { Query } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import isMatch from 'lodash/isMatch';
import { Refusal } from '../../../../domain/calls/refusal';
import { compareNaturally } from '../../../../domain/naturalOrder';
import { fold, type Editable } from '../../../../domain/records';
import { found, readAll, rowsOf } from '../../common/documents';
import type { Call } from '../../common/feature';
import type { Work } from '../../common/work';
import type { ImportKind } from '../importing/importKind';
import { RecordPlanner } from './RecordPlanner';
import {
  fieldNamesOf,
  fieldsOf,
  type RecordChange,
  type RecordEdit,
  type RecordSheet,
  type SheetContext,
} from './recordSheet';
import { rehearsal } from './rehearsal';

/** The most values that Firestore's `in` takes. */
const CODES_PER_QUERY = 30;
const EXAMPLES_READ = 5;

/** Naming the fields leaves out the search keys, which are most of a record's weight. */
async function readFields<T>(records: Query<T>, fields: string[]): Promise<T[]> {
  return rowsOf(await records.select('id', ...fields).get()) as T[];
}

const readExamples: SheetContext['list'] = (records, ...fields) =>
  readFields(records.limit(EXAMPLES_READ), fields);

/** The changes as edits of the records as they are now, unless someone got there first. */
async function readEdits<T extends Editable, Fields extends object>(
  sheet: RecordSheet<T, Fields>,
  { tx, org }: Work,
  changes: RecordChange<Fields>[],
): Promise<RecordEdit<T, Fields>[]> {
  const records = sheet.records(org);
  const overtaken = (did: string): Refusal =>
    new Refusal('stale', `This ${sheet.noun} was ${did} after the preview. Import the row again`);
  const refs = changes.flatMap(({ target }) => (target ? records.doc(target.id) : []));
  const newCodes = changes.flatMap(({ target, set }) =>
    target ? [] : fold(String(set[sheet.codeField])),
  );
  const [current, ...taken] = await Promise.all([
    readAll(tx, refs),
    ...chunk(newCodes, CODES_PER_QUERY).map(codes =>
      tx.get(records.where('matchKey', 'in', codes).limit(1)),
    ),
  ]);
  if (taken.some(holders => !holders.empty)) throw overtaken('added');

  return changes.map(({ target, set, seen }) => {
    if (!target) return { before: null, fields: set as Fields };
    const before = current.find(
      ({ id, version }) => id === target.id && version === target.version,
    );
    const held = before && fieldsOf(sheet, before);
    // Stock moves without a new version.
    if (!held || !isMatch(held, seen)) throw overtaken('changed');
    return { before, fields: { ...held, ...set } };
  });
}

/** Imports and exports one sort of record, through its editor's schema and writer. */
export function recordKind<T extends Editable, Fields extends object>(
  sheet: RecordSheet<T, Fields>,
): ImportKind<RecordChange<Fields>> {
  const open = async (call: Call, list: SheetContext['list']): ReturnType<typeof sheet.open> =>
    sheet.open({
      ...call,
      list,
      currency: found(await call.org.ref.get(), 'organisation').currency,
    });
  const stored = ['version', 'matchKey', ...fieldNamesOf(sheet), ...(sheet.alsoReads ?? [])];

  /** Even a short file needs them all, to notice that its "42" is the "0042" that exists. */
  async function openWithRecords(call: Call): Promise<[Awaited<ReturnType<typeof open>>, T[]]> {
    const own = sheet.records(call.org);
    const reading = readFields(own, stored);
    const list = ((records, ...fields) =>
      records.path === own.path ? reading : readFields(records, fields)) as SheetContext['list'];
    return Promise.all([open(call, list), reading]);
  }

  return {
    rowsPerTransaction: 2 * CODES_PER_QUERY,
    ...sheet,
    columns: async call => (await open(call, readExamples)).columns,

    async planner(call) {
      const [{ columns, checker }, records] = await openWithRecords(call);
      return {
        columns,
        plan(rows) {
          const planner = new RecordPlanner(sheet, columns, records, rows);
          return planner.plan(checker ?? (edits => sheet.writer(rehearsal(call), edits)));
        },
      };
    },

    async apply(work, changes) {
      const edits = await readEdits(sheet, work, changes);
      const write = await sheet.writer(work, edits);
      for (const edit of edits) await write(edit);
    },

    async exportAll(call) {
      const [{ columns }, records] = await openWithRecords(call);
      const exported = columns.filter(column => column.write);
      const rows = records
        .sort((one, other) => compareNaturally(one.matchKey, other.matchKey))
        .map(record => fieldsOf(sheet, record))
        .map(fields => exported.map(({ write }) => write?.(fields) ?? null));
      return { headings: exported.map(column => column.label), rows };
    },
  };
}
