import { Refusal } from '../../../../domain/calls/refusal';
import type { Editable } from '../../../../domain/records';
import { cellText, tidy } from '../../../../domain/spreadsheets/cellText';
import type { ColumnTarget } from '../../../../domain/spreadsheets/matchColumns';
import type { MatchedRow } from '../importing/importKind';
import type { RecordColumn, RowInProgress } from './recordColumn';
import type { RecordSheet } from './recordSheet';

/** Puts the column's heading before a message about a field, such as `priceBreaks.0.fromQty`. */
export function underHeading(columns: ColumnTarget[], path: string, message: string): string {
  const column = columns.find(({ key }) => `${path}.`.startsWith(`${key}.`));
  return column ? `${column.label}: ${message}` : message;
}

/** Lays a row over a record's fields, or the defaults. Its Refusal names every faulty cell. */
export function readRow<T extends Editable, Fields>(
  sheet: RecordSheet<T, Fields>,
  columns: RecordColumn<Fields>[],
  { cells }: MatchedRow,
  held: Fields | null,
): { fields: Fields; postponed?: string } {
  const problems: string[] = [];
  let postponed: string | undefined;
  const row: RowInProgress<Fields> = {
    draft: { ...(held ?? sheet.defaults) },
    textOf: key => cells.get(key)?.text,
    postpone: what => (postponed = what),
  };

  for (const { key, label, read, write } of columns) {
    const cell = cells.get(key);
    // A code in another letter case finds its record, and does not rename it.
    if (!cell || (held && key === sheet.codeField)) continue;
    if (held && write && tidy(cellText(write(held))) === cell.text) continue;
    try {
      Object.assign(row.draft, read(cell, row));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`${label}: ${error.message}`);
    }
  }
  if (problems.length > 0) throw new Refusal('invalid', problems.join('\n'));

  const parsed = sheet.schema.safeParse(row.draft);
  if (parsed.success) return { fields: parsed.data, ...(postponed && { postponed }) };
  const reasons = parsed.error.issues.map(({ path, message }) => {
    const absent = !Object.hasOwn(row.draft, path[0] ?? '');
    return underHeading(
      columns,
      path.join('.'),
      absent ? `A new ${sheet.noun} needs this` : message,
    );
  });
  throw new Refusal('invalid', reasons.join('\n'));
}
