import sumBy from 'lodash/sumBy';
import { countOf, formatCount } from '../words';
import type { Personalisation } from './values';

/** The most pieces that one print run's files hold between them. */
export const MOST_PIECES_IN_A_SET = 200_000;

export interface DataRow {
  /** How its owner knows it: "Row 12", or a store's name. */
  label: string;
  values: Personalisation;
  copies: number;
  /** Why its source could not be trusted, if it could not. */
  fault?: string;
}

/** The rows that a line made from data prints. They never change. */
export interface DataRun {
  id: string;
  name: string;
  /** Holds its `DataRow`s as JSON. */
  fileId: string;
  rowCount: number;
  /** The pieces in its print files. A line's quantity is a whole number of these sets. */
  setSize: number;
}

export interface FailingRow {
  index: number;
  label: string;
  reasons: string[];
}

const commonDivisor = (a: number, b: number): number => (b === 0 ? a : commonDivisor(b, a % b));

/** How many times over the smallest set must be printed to give every row its copies. */
export function setsIn(rows: readonly DataRow[]): number {
  return rows.reduce((divisor, row) => commonDivisor(row.copies, divisor), 0);
}

export function setSizeOf(rows: readonly DataRow[]): number {
  return sumBy(rows, row => row.copies) / setsIn(rows);
}

/** One set, in order: a row appears more than once only if it needs more copies than others. */
export function piecesOfSet(rows: readonly DataRow[]): Personalisation[] {
  const sets = setsIn(rows);
  return rows.flatMap(row => Array<Personalisation>(row.copies / sets).fill(row.values));
}

export function copiesProblem(
  { rowCount, setSize }: Pick<DataRun, 'rowCount' | 'setSize'>,
  qty: number,
): string | null {
  if (qty % setSize === 0) return null;
  return `For ${countOf(rowCount, 'row')}, the quantity must be a multiple of ${formatCount(setSize)}`;
}

/** "12 rows × 50 copies". */
export function describeRun({ rowCount, setSize }: DataRun, qty: number): string {
  const rows = countOf(rowCount, 'row');
  const isEven = setSize === rowCount && qty % setSize === 0;
  return isEven ? `${rows} × ${countOf(qty / setSize, 'copy', 'copies')}` : rows;
}
