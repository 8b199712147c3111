import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { tooManyColumns, tooManyRows } from './grid';

/** Leaves room for blank rows between the filled ones. */
const LAST_ROW = 3 * LIMITS.importRows;
const FILLED_CELL = /<c(\s[^<>]*[^<>/])>(?:(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>)?/g;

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

function requireWithinLimits(address: string): void {
  const letters = address.replace(/\d/g, '');
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  if (column > LIMITS.sheetColumns) throw tooManyColumns();
  if (Number(address.slice(letters.length)) > LAST_ROW) throw tooManyRows();
}

function asShown(worksheet: string, padding: number[]): string {
  return worksheet.replace(FILLED_CELL, (cell, tag: string, value: string | undefined = '') => {
    const address = attribute(tag, 'r') ?? '';
    const type = attribute(tag, 't') ?? 'n';
    requireWithinLimits(address);
    const digits = type === 'n' && /^\d+$/.test(value) && padding[Number(attribute(tag, 's'))];
    if (type !== 'e' && !digits) return cell;
    return `<c r="${address}" t="str"><v>${value.padStart(digits || 0, '0')}</v>`;
  });
}

/**
 * Does what read-excel-file leaves out. It applies the limits, and turns into text the cells that
 * would lose what the user sees: 42 shown as "0042", and "#N/A", which would pass for empty.
 */
export function prepareWorkbook(bytes: Uint8Array): Buffer {
  const parts = unpack(bytes);
  const padding = paddingByStyle(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes('worksheets/')) parts[name] = strToU8(asShown(strFromU8(part), padding));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}
