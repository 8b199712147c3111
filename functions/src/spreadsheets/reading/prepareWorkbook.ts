import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { cellFormatter, type NumberReading } from './cellFormats';
import { columnNumber, OPENING_ROWS, tooManyColumns, tooManyRows } from './grid';
import { mergesBySheet, mergesIn } from './mergedCells';

/** Leaves room for blank rows between the filled ones. */
const LAST_ROW = 3 * LIMITS.importRows;
const MOST_CELLS = (LIMITS.importRows + OPENING_ROWS) * LIMITS.sheetColumns;

function unpack(bytes: Uint8Array): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    // A part is never unpacked beyond the size that it declares.
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked <= LIMITS.unpackedWorkbookBytes) return /\.(xml|rels)$/.test(name);
      const limit = LIMITS.unpackedWorkbookBytes / 2 ** 20;
      throw new Refusal('overLimit', `A workbook can be at most ${limit} MB when unpacked`);
    },
  });
}

/** Without what is only formatted, which can reach a million rows down. Cells keep their places. */
function filledPart(worksheet: string): string {
  return worksheet
    .replace(/<(\/?)\w+:/g, '<$1')
    .replace(/<(c|row)\s[^<>]*(\/>|><\/c>)/g, '')
    .replace(/<row\s[^<>]*>/g, '<row>')
    .replaceAll('<row></row>', '');
}

/** The number of cells in the rectangle that holds all the filled ones. */
function areaOf(worksheet: string): number {
  let [width, height] = [0, 0];
  for (const [, letters = '', row] of worksheet.matchAll(/\sr=["']([A-Z]+)(\d+)/g)) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  if (width > LIMITS.sheetColumns) throw tooManyColumns();
  if (height > LAST_ROW) throw tooManyRows();
  return width * height;
}

/** Does what read-excel-file leaves out: limits, number formats and merged cells. */
export function prepareWorkbook(
  bytes: Uint8Array,
  numbers: NumberReading,
): { bytes: Buffer; merges: Map<string, string[]> } {
  const parts = unpack(bytes);
  const formatCells = cellFormatter(parts, numbers);
  const merges = new Map<string, string[]>();
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!/<(\w+:)?sheetData\b/.test(xml)) continue;
    const worksheet = filledPart(xml);
    cells += areaOf(worksheet);
    if (cells > MOST_CELLS) throw tooManyRows();
    merges.set(name, mergesIn(worksheet));
    parts[name] = strToU8(formatCells(worksheet));
  }
  return { bytes: Buffer.from(zipSync(parts, { level: 0 })), merges: mergesBySheet(parts, merges) };
}
