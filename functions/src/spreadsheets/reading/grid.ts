import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { matchColumns, type ColumnTarget } from '../../../../domain/spreadsheets/matchColumns';
import { formatCount } from '../../../../domain/words';

/** A row that is not blank, as the file holds it. */
export interface GridRow {
  number: number;
  cells: string[];
  numeric: number[];
  /** The columns filled by a merged cell that starts in a row above. */
  merged?: number[];
}

/** How far down the header may stand. */
export const OPENING_ROWS = 30;

export function tooManyRows(): Refusal {
  const limit = formatCount(LIMITS.importRows);
  return new Refusal('overLimit', `A file can have at most ${limit} rows. Split it into several`);
}

export function tooManyColumns(): Refusal {
  return new Refusal('overLimit', `A file can have at most ${LIMITS.sheetColumns} columns`);
}

/** 1 for "A", and 27 for "AA". */
export function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

function filledCount({ cells }: GridRow): number {
  return cells.filter(Boolean).length;
}

/** The first row with two known headings, or else the first that is wider than a title. */
export function findHeader(
  rows: GridRow[],
  expected: readonly ColumnTarget[],
): { header: GridRow; known: number } | undefined {
  const opening = rows.slice(0, OPENING_ROWS);
  const knownIn = ({ cells }: GridRow): number =>
    matchColumns(cells.slice(0, LIMITS.sheetColumns), expected).filter(Boolean).length;
  const widest = Math.max(...opening.map(filledCount));
  const header =
    opening.find(row => knownIn(row) >= 2) ?? opening.find(row => filledCount(row) > widest * 0.7);
  return header && { header, known: knownIn(header) };
}
