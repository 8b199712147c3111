import type { Amount } from '../money/amounts';
import type { Instant } from '../records';

export const DIMENSIONS = ['item', 'department', 'location'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const DIMENSION_NAMES: Record<Dimension, string> = {
  item: 'Item',
  department: 'Department',
  location: 'Location',
};

/** `<day or dimension>:<id>`. */
export type RowKey = string;
export type TotalRow = [key: RowKey, spend: Amount, orders: number, units: number];
/** `since` is when the order that brought this name was placed. */
export type NameRow = [key: RowKey, name: string, since: Instant];

/** Every other book is named after the day or month whose totals it holds. */
export const NAMES_BOOK = 'names';

/**
 * One document of `reportTotals`. A book has as many pages as its rows need. The rows are one
 * string because Firestore would index, and its SDK slowly decode, every field of a map.
 */
export interface BookPage {
  book: string;
  rowsJson: string;
}

export function rowKey(kind: Dimension | 'day', id: string): RowKey {
  return `${kind}:${id}`;
}

export function splitKey(key: RowKey): [kind: Dimension | 'day', id: string] {
  return key.split(':') as [Dimension | 'day', string];
}

export function rowsIn<Row = TotalRow>(stored: { rowsJson: string } | undefined): Row[] {
  return stored ? (JSON.parse(stored.rowsJson) as Row[]) : [];
}

/** Adds rows up by key. */
export class Tally {
  private readonly sums = new Map<RowKey, TotalRow>();

  add(rows: TotalRow[], sign = 1): this {
    for (const [key, spend, orders, units] of rows) {
      let sum = this.sums.get(key);
      if (!sum) this.sums.set(key, (sum = [key, 0, 0, 0]));
      sum[1] += sign * spend;
      sum[2] += sign * orders;
      sum[3] += sign * units;
    }
    return this;
  }

  rows(): TotalRow[] {
    return [...this.sums.values()].filter(row => row[1] !== 0 || row[2] !== 0 || row[3] !== 0);
  }
}

/** Keeps the name on each key's latest order. A row stays as it is while its name does. */
export function latestNames(known: NameRow[], seen: NameRow[]): NameRow[] {
  const names = new Map(known.map(row => [row[0], row]));
  for (const row of seen) {
    const [key, name, since] = row;
    const kept = names.get(key);
    if (!kept || (kept[1] !== name && kept[2] <= since)) names.set(key, row);
  }
  return [...names.values()];
}
