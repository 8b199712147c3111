import type { CollectionReference } from 'firebase-admin/firestore';
import type * as z from 'zod';
import type { Editable, EditTarget } from '../../../../domain/records';
import type { OrgStore } from '../../common/orgStore';
import type { Call } from '../../common/feature';
import type { Work } from '../../common/work';
import type { ImportKind } from '../importing/importKind';
import type { RecordColumn } from './recordColumn';

export interface RecordEdit<T, Fields> {
  before: T | null;
  fields: Fields;
}

export interface RecordChange<Fields> {
  target: EditTarget;
  /** All of a new record's fields, and otherwise those that change. */
  set: Partial<Fields>;
  /** What the changing fields held in the preview. */
  seen: Partial<Fields>;
}

export interface SheetContext extends Call {
  currency: string;
  /** Reads the records that a column can name. For the guide, it reads only a few. */
  list: <T extends Editable, Key extends keyof T & string>(
    records: CollectionReference<T>,
    ...fields: Key[]
  ) => Promise<Pick<T, Key | 'id'>[]>;
}

/** Throws the Refusal that the editor would give. */
export type EditCheck<T, Fields> = (edit: RecordEdit<T, Fields>) => unknown;

/** Describes the spreadsheet of one sort of record that admins edit. */
export interface RecordSheet<T extends Editable, Fields> extends Pick<
  ImportKind<RecordChange<Fields>>,
  'name' | 'title' | 'description' | 'consequence' | 'howToFinish'
> {
  /** One of them: "location". */
  noun: string;
  records: (org: OrgStore) => CollectionReference<T>;
  /** The field that rows match on, and the one that people know a record by. */
  codeField: keyof Fields & string;
  nameField: keyof Fields & string;
  /** The editor's own. */
  schema: z.ZodType<Fields> & { shape: object };
  defaults: Partial<Fields>;
  /** Fields that are worked out from stored ones. */
  derive?: (record: T) => Partial<Fields>;
  /** A preview reads only the schema's fields and these, which `derive` or the writer needs. */
  alsoReads?: (keyof T & string)[];
  open: (context: SheetContext) => Promise<{
    columns: RecordColumn<Fields>[];
    /** Stands in for the writer in a preview, where that would read too much for each row. */
    checker?: (edits: RecordEdit<T, Fields>[]) => Promise<EditCheck<T, Fields>>;
  }>;
  /** Reads what the editor's writer needs for all of these edits, and gives that writer. */
  writer: (work: Work, edits: RecordEdit<T, Fields>[]) => Promise<EditCheck<T, Fields>>;
  /** 1 for a writer that reads as it goes. */
  rowsPerTransaction?: number;
}

export function fieldNamesOf<T extends Editable, Fields>(
  sheet: RecordSheet<T, Fields>,
): (keyof Fields & string)[] {
  return Object.keys(sheet.schema.shape) as (keyof Fields & string)[];
}

export function fieldsOf<T extends Editable, Fields>(
  sheet: RecordSheet<T, Fields>,
  record: T,
): Fields {
  const stored = { ...record, ...sheet.derive?.(record) } as Fields;
  return Object.fromEntries(fieldNamesOf(sheet).map(name => [name, stored[name]])) as Fields;
}
