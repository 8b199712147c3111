import * as z from 'zod';
import { idField } from '../fields';
import type { Instant } from '../records';
import { columnMatchSchema, type ColumnMatch, type ColumnTarget } from './matchColumns';
import { sheetSourceSchema, type SheetColumn } from './sheet';

export const ROW_OUTCOMES = ['created', 'changed', 'unchanged', 'refused'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];
export type OutcomeCounts = Record<RowOutcome, number>;

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** A file, and how to read it. What is null is worked out from the file. */
export const importRequestSchema = sheetSourceSchema.extend({
  kind: idField,
  match: columnMatchSchema.nullable().default(null),
  decimalMark: z.enum(DECIMAL_MARKS).nullable().default(null),
});
export type ImportRequest = z.output<typeof importRequestSchema>;

export interface ImportKindSummary {
  name: string;
  title: string;
  description: string;
  exportable: boolean;
}

export interface ImportColumn extends ColumnTarget {
  /** What to write in it. */
  hint: string;
  /** Without one, the column is left out of the sample file. */
  example?: string;
  numeric?: boolean;
}

export interface RowReport {
  number: number;
  outcome: RowOutcome;
  label: string;
  /** The values as they were read, what changes, or why the row is refused. */
  detail: string;
  /** What was left out, because it needs another import first. */
  postponed?: string;
}

export interface ImportPreview {
  fileName: string;
  columns: SheetColumn[];
  targets: ColumnTarget[];
  match: ColumnMatch;
  /** A number that can be read two ways, where nothing else in the file says which. */
  ambiguousNumber: string | null;
  /** Empty until every required column is matched. */
  rows: RowReport[];
  /** What else importing sets off. */
  consequence: string | null;
  /** How to finish, if part of any row is postponed. */
  unfinished: string | null;
  /** Stands for exactly these writes. */
  fingerprint: string;
}

/** Its job has the same id. */
export interface ImportRun {
  id: string;
  title: string;
  fileName: string;
  request: ImportRequest;
  actor: { id: string; displayName: string };
  /** The rows to write, and how many of them have been dealt with. */
  total: number;
  done: number;
  counts: OutcomeCounts;
  unfinished: ImportPreview['unfinished'];
  createdAt: Instant;
}

export function countOutcomes(
  rows: Pick<RowReport, 'outcome'>[],
  start: OutcomeCounts = { created: 0, changed: 0, unchanged: 0, refused: 0 },
): OutcomeCounts {
  const counts = { ...start };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}
