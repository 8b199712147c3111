import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { OPENING_ROWS, tooManyColumns, tooManyRows } from './grid';

/** Leaves room for blank rows between the filled ones. */
const LAST_ROW = 3 * LIMITS.importRows;
const MOST_CELLS = (LIMITS.importRows + OPENING_ROWS) * LIMITS.sheetColumns;
const VALUE_CELL = /<c(\s[^<>]*)>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>/g;

function attribute(tag: string, name: string): string | undefined {
  return tag.split(` ${name}="`)[1]?.split('"')[0];
}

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

/** For each cell style, the digits that it pads a number to: 4 for the format "0000". */
function paddingByStyle(styles: string): number[] {
  const widths = new Map(
    (styles.match(/<numFmt\s[^<>]*>/g) ?? []).map(tag => {
      const code = attribute(tag, 'formatCode') ?? '';
      return [attribute(tag, 'numFmtId'), /^0{2,30}$/.test(code) ? code.length : 0];
    }),
  );
  const cellStyles = styles.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => widths.get(attribute(tag, 'numFmtId')) ?? 0);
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
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(row));
  }
  if (width > LIMITS.sheetColumns) throw tooManyColumns();
  if (height > LAST_ROW) throw tooManyRows();
  return width * height;
}

function asShown(worksheet: string, padding: number[]): string {
  return worksheet.replace(VALUE_CELL, (cell, tag: string, value: string) => {
    const type = attribute(tag, 't') ?? 'n';
    const digits = type === 'n' && /^\d+$/.test(value) && padding[Number(attribute(tag, 's'))];
    if (type !== 'e' && !digits) return cell;
    return `<c r="${attribute(tag, 'r')}" t="str"><v>${value.padStart(digits || 0, '0')}</v>`;
  });
}

/**
 * Does what read-excel-file leaves out. It applies the limits, and turns into text the cells that
 * would lose what the user sees: 42 shown as "0042", and "#N/A", which would pass for empty.
 */
export function prepareWorkbook(bytes: Uint8Array): Buffer {
  const parts = unpack(bytes);
  const padding = paddingByStyle(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!/<(\w+:)?sheetData\b/.test(xml)) continue;
    const worksheet = filledPart(xml);
    cells += areaOf(worksheet);
    if (cells > MOST_CELLS) throw tooManyRows();
    parts[name] = strToU8(asShown(worksheet, padding));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}
