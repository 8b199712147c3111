import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { Refusal } from '../../../../domain/calls/refusal';
import { editTargetOf, fold, type Editable } from '../../../../domain/records';
import { cellText } from '../../../../domain/spreadsheets/cellText';
import { unreadable } from '../../../../domain/spreadsheets/numbers';
import { RecordIndex } from '../../../../domain/spreadsheets/RecordIndex';
import { isTotalsLabel } from '../../../../domain/spreadsheets/sheet';
import { dotted } from '../../../../domain/words';
import { refusedRow, type MatchedRow, type PlannedRow } from '../importing/importKind';
import { readRow, underHeading } from './readRow';
import type { RecordColumn } from './recordColumn';
import {
  fieldNamesOf,
  fieldsOf,
  type EditCheck,
  type RecordChange,
  type RecordEdit,
  type RecordSheet,
} from './recordSheet';

type Planned<Fields> = PlannedRow<RecordChange<Fields>>;
type Draft<T, Fields> = Planned<Fields> & { edit?: RecordEdit<T, Fields> };

/** What Excel makes of a long code, such as a barcode, in a column that is not text. */
const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/i;

/** Works out what one file's rows would do to the records that exist. */
export class RecordPlanner<T extends Editable, Fields> {
  private readonly existing: RecordIndex<T>;
  private readonly rowsByCode = new Map<string, MatchedRow[]>();

  constructor(
    private readonly sheet: RecordSheet<T, Fields>,
    private readonly columns: RecordColumn<Fields>[],
    records: T[],
    private readonly rows: MatchedRow[],
  ) {
    this.existing = new RecordIndex(records, record => record.matchKey);
    for (const row of rows) {
      const code = this.matchKeyOf(this.codeIn(row));
      if (!this.rowsByCode.get(code)?.push(row)) this.rowsByCode.set(code, [row]);
    }
  }

  async plan(
    checkerFor: (edits: RecordEdit<T, Fields>[]) => Promise<EditCheck<T, Fields>>,
  ): Promise<Planned<Fields>[]> {
    const drafts = this.rows.map((row): Draft<T, Fields> => {
      try {
        return this.draft(row);
      } catch (error) {
        return refusedRow(row, this.reasonFor(error));
      }
    });
    const check = await checkerFor(drafts.flatMap(({ edit }) => edit ?? []));
    const planned: Planned<Fields>[] = [];
    for (const { edit, ...row } of drafts) {
      try {
        if (edit) await check(edit);
        planned.push(row);
      } catch (error) {
        planned.push(refusedRow(row, this.reasonFor(error)));
      }
    }
    return planned;
  }

  private reasonFor(error: unknown): string {
    if (!(error instanceof Refusal)) throw error;
    return underHeading(this.columns, Object.keys(error.fields)[0] ?? '', error.message);
  }

  private codeIn(row: MatchedRow): string {
    return row.cells.get(this.sheet.codeField)?.text ?? '';
  }

  /** The same for every spelling that finds one record. */
  private matchKeyOf(code: string): string {
    return this.existing.find(code)?.matchKey ?? fold(code);
  }

  /** Null for a new record. It refuses where the row could mean more than one thing. */
  private recordFor(row: MatchedRow): T | null {
    const text = this.codeIn(row);
    if (!text) return null;
    const { noun } = this.sheet;
    const twin = this.rowsByCode.get(this.matchKeyOf(text))?.find(other => other !== row);
    if (twin) throw unreadable({ text }, `is also in row ${twin.number}. Keep one of the rows`);
    const record = this.existing.find(text);
    if (record) return record;

    if (isTotalsLabel(text)) throw unreadable({ text }, 'looks like a row of totals');
    if (ROUNDED_CODE.test(text)) {
      throw unreadable({ text }, 'was rounded by a spreadsheet. Format the column as text');
    }
    const like = this.existing.codeLike(text);
    if (like && !this.rowsByCode.has(like)) {
      const advice = `Write “${like}” to change that ${noun}, or add this one in the editor`;
      throw unreadable({ text }, `differs from “${like}” only in leading zeros. ${advice}`);
    }
    return null;
  }

  private draft(row: MatchedRow): Draft<T, Fields> {
    const { sheet } = this;
    const before = this.recordFor(row);
    const held = before && fieldsOf(sheet, before);
    const { fields, ...rest } = readRow(sheet, this.columns, row, held);
    const label = dotted(...uniq([fields[sheet.codeField], fields[sheet.nameField]].map(String)));
    const report = { number: row.number, label, ...rest };

    const changing = fieldNamesOf(sheet).filter(name => !isEqual(held?.[name], fields[name]));
    if (changing.length === 0) return { ...report, outcome: 'unchanged', detail: '' };
    const only = (values: Fields): Partial<Fields> => pick<Fields>(values, changing);
    return {
      ...report,
      outcome: held ? 'changed' : 'created',
      detail: held ? this.describeChanges(held, fields) : this.describeNew(fields),
      change: {
        target: editTargetOf(before),
        ...(held ? { set: only(fields), seen: only(held) } : { set: fields, seen: {} }),
      },
      edit: { before, fields },
    };
  }

  private describeNew(fields: Fields): string {
    const { codeField, nameField } = this.sheet;
    const values = this.columns.map(column => {
      const text = column.key !== codeField && column.key !== nameField && shown(column, fields);
      return text && `${column.label}: ${text}`;
    });
    return dotted(...values);
  }

  private describeChanges(held: Fields, fields: Fields): string {
    const lines = this.columns.flatMap(column => {
      const [from, to] = [held, fields].map(values => shown(column, values) || '(empty)');
      return from === to ? [] : `${column.label}: ${from} → ${to}`;
    });
    return lines.join('\n');
  }
}

function shown<Fields>({ write }: RecordColumn<Fields>, fields: Fields): string {
  return write ? cellText(write(fields)).replaceAll('\n', ' / ') : '';
}
