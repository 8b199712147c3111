import type { CellType } from '../../../../domain/spreadsheets/cellTypes';
import type { ImportColumn } from '../../../../domain/spreadsheets/imports';
import type { WrittenCell } from '../../../../domain/spreadsheets/numbers';
import type { Cell } from '../../../../domain/spreadsheets/table';

export interface RowInProgress<Fields> {
  /** The record's fields, with those of the earlier columns laid over them. */
  draft: Partial<Fields>;
  /** Undefined if the file lacks the column. */
  textOf: (key: string) => string | undefined;
  postpone: (what: string) => void;
}

export interface RecordColumn<Fields> extends ImportColumn {
  /** Gives the fields that the cell sets, or throws a Refusal. */
  read: (cell: WrittenCell, row: RowInProgress<Fields>) => Partial<Fields>;
  /** Without this, the column is read but not exported. */
  write?: (fields: Fields) => Cell;
}

/** A column that holds one whole field. */
export function fieldColumn<Fields, Key extends keyof Fields & string>(
  key: Key,
  type: CellType<NoInfer<Fields[Key]>>,
  column: Omit<ImportColumn, 'key'>,
): RecordColumn<Fields> {
  return {
    ...column,
    key,
    numeric: type.numeric,
    write: fields => type.write(fields[key]),
    read(cell) {
      const value = cell.text ? type.read(cell) : type.blank;
      return value === undefined ? {} : ({ [key]: value } as Partial<Fields>);
    },
  };
}

/**
 * Other systems split a field such as an address over several columns. The first of these that
 * is filled in reads the whole field, with `join`.
 */
export function partColumns<Fields>(
  parts: ImportColumn[],
  join: (row: RowInProgress<Fields>) => Partial<Fields>,
): RecordColumn<Fields>[] {
  return parts.map(part => ({
    ...part,
    read: (_cell, row) => (parts.find(({ key }) => row.textOf(key)) === part ? join(row) : {}),
  }));
}
