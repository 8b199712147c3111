import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import orderBy from 'lodash/orderBy';
import Papa from 'papaparse';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { tidy, unguard } from '../../../../domain/spreadsheets/cellText';
import type { ColumnTarget } from '../../../../domain/spreadsheets/matchColumns';
import { askAboutSheet, CODE_PAGES } from '../../../../domain/spreadsheets/sheet';
import { findHeader, OPENING_ROWS, tooManyRows, type GridRow } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64_000;
/** What a decoder puts in place of bytes that it cannot read. */
const UNREADABLE = '\ufffd';

function gridRow(cells: string[], number: number): GridRow {
  return { number, cells: cells.map(cell => unguard(tidy(cell)).trim()), numeric: [] };
}

/** People type a space after a comma, which would hide the quotes that follow from Papa Parse. */
function closeUpQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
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
  if (text.includes(UNREADABLE) && !bytes.includes(UNREADABLE)) {
    const advice = 'Choose one, or save the file as .xlsx or “CSV UTF-8”';
    const question = { about: 'encoding', choices: CODE_PAGES } as const;
    throw askAboutSheet(`This file does not say which alphabet it uses. ${advice}`, question);
  }

  const delimiter = delimiterOf(text, expected);
  const rows: GridRow[] = [];
  let number = 0;
  Papa.parse<string[]>(closeUpQuotes(text, delimiter), {
    delimiter,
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
