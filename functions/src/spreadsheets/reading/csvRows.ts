import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import Papa from 'papaparse';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { tidy, unguard } from '../../../../domain/spreadsheets/cellText';
import type { ColumnTarget } from '../../../../domain/spreadsheets/matchColumns';
import { askAboutSheet, CODE_PAGES } from '../../../../domain/spreadsheets/sheet';
import { findHeader, OPENING_ROWS, tooManyRows, type GridRow } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64_000;

/** Shows a few of the file's accented words in each code page, for the user to recognise. */
function whichCodePage(bytes: Buffer): Refusal {
  const start = Math.max(bytes.findIndex(byte => byte > 0x7f) - 20, 0);
  const sample = bytes.subarray(start, start + SAMPLE_LENGTH);
  const choices = CODE_PAGES.map(value => {
    const words = legacyHookDecode(sample, value).match(/\w{0,20}\P{ASCII}[^\s,;|"]{0,20}/gu);
    return { value, label: [...new Set(words)].slice(0, 4).join(', ') };
  });
  return askAboutSheet('This file does not say which alphabet it uses. Which of these is right?', {
    about: 'encoding',
    choices: uniqBy(choices, 'label'),
  });
}

function gridRow(cells: string[], number: number): GridRow {
  return { number, cells: cells.map(cell => unguard(tidy(cell))), numeric: [] };
}

/** Papa Parse's own guess is misled by a title above the header, and by decimal commas. */
function delimiterOf(text: string, expected: readonly ColumnTarget[]): string {
  const trials = DELIMITERS.map(delimiter => {
    const config = { delimiter, skipEmptyLines: 'greedy' } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), config);
    const rows = data.slice(0, 2 * OPENING_ROWS).map(gridRow);
    const { header, known = 0 } = findHeader(rows, expected) ?? {};
    const width = header?.cells.length ?? 0;
    const alike = rows.filter(row => row.cells.length === width).length;
    return { delimiter, known, alike: width > 1 ? alike : 0, width };
  });
  const [best] = orderBy(trials, ['known', 'alike', 'width'], ['desc', 'desc', 'desc']);
  return best?.delimiter ?? ',';
}

export function csvRows(
  bytes: Buffer,
  encoding: string,
  expected: readonly ColumnTarget[],
): GridRow[] {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (/^\s*(%PDF|<[?!a-z])|\0/i.test(text)) {
    const advice = 'Save it as .xlsx or CSV, without a password';
    throw new Refusal('invalid', `This is not a spreadsheet that can be read. ${advice}`);
  }
  if (text.includes('\ufffd') && !bytes.includes('\ufffd')) throw whichCodePage(bytes);

  const rows: GridRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, expected),
    newline: '\n',
    step({ data, errors }) {
      const row = gridRow(data, ++number);
      if (errors.length > 0) {
        throw new Refusal('invalid', `Row ${number} has a quotation mark (") that is not closed`);
      }
      if (row.cells.some(Boolean) && !/^sep=.?$/.test(row.cells.join(''))) rows.push(row);
      if (rows.length > LIMITS.importRows + OPENING_ROWS) throw tooManyRows();
    },
  });
  return rows;
}
