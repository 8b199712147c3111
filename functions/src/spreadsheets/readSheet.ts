import type { ColumnTarget } from '../../../domain/spreadsheets/matchColumns';
import { isTotalsRow, type Sheet, type SheetSource } from '../../../domain/spreadsheets/sheet';
import { onDemand, type Call } from '../common/feature';
import { readUpload } from '../files/upload';

export const parseSheet = onDemand(async () => (await import('./reading/parseSheet')).parseSheet);

const TOTALS = 'It looks like a row of totals. Take it out of the file';

/**
 * Reads the caller's upload as text to print, so its cells come as a spreadsheet shows them. The
 * `expected` headings help to tell the header from a title.
 */
export async function readSheet(
  call: Call,
  { fileId, ...answers }: SheetSource,
  expected: readonly ColumnTarget[] = [],
): Promise<Sheet> {
  const { file, bytes } = await readUpload(call, fileId);
  const sheet = await parseSheet({ name: file.name, bytes, ...answers }, expected, 'shown');
  const rows = sheet.rows.map(row => (isTotalsRow(row) ? { ...row, problem: TOTALS } : row));
  return { ...sheet, rows };
}
