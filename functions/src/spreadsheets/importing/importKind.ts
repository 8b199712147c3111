import type { ImportColumn, RowReport } from '../../../../domain/spreadsheets/imports';
import type { WrittenCell } from '../../../../domain/spreadsheets/numbers';
import type { Table } from '../../../../domain/spreadsheets/table';
import type { Call } from '../../common/feature';
import type { Work } from '../../common/work';

export interface MatchedRow {
  number: number;
  /** Its required cells, or whatever else it starts with. */
  label: string;
  /** By the column's key. A column that the file lacks is absent. */
  cells: ReadonlyMap<string, WrittenCell>;
}

/** A row that is to be written carries its change, which must survive JSON. */
export interface PlannedRow<Change = unknown> extends RowReport {
  change?: Change;
}

export interface Planner<Change> {
  columns: ImportColumn[];
  /** Says what each row would do, and writes nothing. */
  plan(rows: MatchedRow[]): Promise<PlannedRow<Change>[]>;
}

/** All that the import mechanism needs to know about one sort of file. */
export interface ImportKind<Change = unknown> {
  name: string;
  title: string;
  description: string;
  /** For the guide and the sample file. */
  columns(call: Call): Promise<ImportColumn[]>;
  planner(call: Call): Promise<Planner<Change>>;
  consequence?(changes: Change[]): string | null;
  /** What to tell the user when part of a row is postponed. */
  howToFinish?: string;
  rowsPerTransaction: number;
  /** A Refusal undoes the transaction, and its rows are then tried one by one. */
  apply(work: Work, changes: Change[]): Promise<void>;
  exportAll?(call: Call): Promise<Omit<Table, 'name'>>;
}

export function refusedRow(
  { number, label }: Pick<RowReport, 'number' | 'label'>,
  detail: string,
): RowReport {
  return { number, label, outcome: 'refused', detail };
}
