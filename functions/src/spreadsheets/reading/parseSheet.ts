import range from 'lodash/range';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import type { ColumnTarget } from '../../../../domain/spreadsheets/matchColumns';
import type { Sheet, SheetAnswers } from '../../../../domain/spreadsheets/sheet';
import type { NumberReading } from './cellFormats';
import { csvRows } from './csvRows';
import { findHeader, tooManyColumns, tooManyRows, type GridRow } from './grid';
import { workbookRows } from './workbookRows';

const ZIP_SIGNATURE = 'PK\x03\x04';
const SHIFTED = 'It has more cells than the header. Put quotes around any value with a separator';

const widthOf = ({ cells }: GridRow): number => cells.findLastIndex(Boolean) + 1;

function columnLetters(column: number): string {
  const before = column < 26 ? '' : columnLetters(Math.floor(column / 26) - 1);
  return before + String.fromCharCode(65 + (column % 26));
}

/** The header again on a later page, or the lower half of one whose cells span two rows. */
function repeats(header: GridRow, { cells, merged = [] }: GridRow): boolean {
  const isHeading = (column: number): boolean => cells[column] === header.cells[column];
  return merged.filter(isHeading).length > 1 || header.cells.every((_, at) => isHeading(at));
}

/** The content decides the format, whatever the file is called. */
export async function parseSheet(
  { name, bytes, encoding, worksheet }: { name: string; bytes: Buffer } & SheetAnswers,
  expected: readonly ColumnTarget[] = [],
  numbers: NumberReading = 'exact',
): Promise<Sheet> {
  const grid =
    bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
      ? await workbookRows(bytes, { worksheet, numbers }, expected)
      : csvRows(bytes, encoding ?? 'utf-8', expected);

  const header = findHeader(grid, expected)?.header;
  if (!header) throw new Refusal('invalid', 'This file is empty');
  const rows = grid.filter(row => row.number > header.number && !repeats(header, row));
  if (rows.length === 0) throw new Refusal('invalid', 'This file has no rows under its headings');
  if (rows.length > LIMITS.importRows) throw tooManyRows();

  const width = Math.min(Math.max(widthOf(header), ...rows.map(widthOf)), header.cells.length);
  if (width > LIMITS.sheetColumns) throw tooManyColumns();
  const used = range(width).filter(at => header.cells[at] || rows.some(row => row.cells[at]));

  return {
    fileName: name,
    headings: used.map(
      at => header.cells[at]?.slice(0, LIMITS.nameLength) || `Column ${columnLetters(at)}`,
    ),
    rows: rows.map(row => ({
      number: row.number,
      cells: used.map(at => row.cells[at] ?? ''),
      numeric: row.numeric.map(at => used.indexOf(at)),
      problem: widthOf(row) > width ? SHIFTED : null,
    })),
  };
}
