import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { tidy } from '../../../domain/spreadsheets/cellText';
import { matchColumns } from '../../../domain/spreadsheets/matchColumns';
import { isTotalsRow, sheetQuestionIn } from '../../../domain/spreadsheets/sheet';
import { amountCell, SHEET_FORMATS } from '../../../domain/spreadsheets/table';
import { parseSheet } from '../../../functions/src/spreadsheets/reading/parseSheet';
import { tableBytes } from '../../../functions/src/spreadsheets/writing/tableBytes';

const TARGETS = [
  { key: 'code', label: 'Store code', aliases: ['Store number'] },
  { key: 'name', label: 'Name', aliases: ['Store'] },
  { key: 'price', label: 'Price' },
];
const HEADINGS = ['Store code', 'Name', 'Price'];
const ROW = ['0042', 'Café “Nord”', '1,50 €'];

const read = (content: string | Uint8Array, answers = {}) =>
  parseSheet({ name: 'stores.csv', bytes: Buffer.from(content), ...answers }, TARGETS);
const cellsOf = async (...args: Parameters<typeof read>) =>
  (await read(...args)).rows.map(row => row.cells);
const joined = (delimiter: string) => `${HEADINGS.join(delimiter)}\r\n${ROW.join(delimiter)}\r\n`;

async function workbookWith(edit: (worksheet: string) => string) {
  const parts = unzipSync(await writeExcelFile([HEADINGS, ['A1', 'Quay', 7]]).toBuffer());
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) });
}

describe('CSV', () => {
  test.each(
    Object.entries({
      semicolons: joined(';'),
      'a byte-order mark': `\ufeff${joined(';')}`,
      'Excel’s Unicode text': Buffer.from(`\ufeff${joined('\t')}`, 'utf16le'),
      'a sep= line': `sep=;\n${joined(';')}`,
      'a title with commas': `Stores, by region, 2027\n\n${joined(';')}`,
      'blank rows and columns': `;;;;\n;${HEADINGS.join(';')};\n;;;;\n;${ROW.join(';')};\n`,
      'a repeated header': joined(';') + HEADINGS.join(';'),
      'spaces after commas': 'Store code, Name, Price\n0042, Café “Nord”, "1,50 €"',
      'a code kept as a formula': joined(';').replace('0042', '="0042"'),
    }),
  )('reads with %s', async (_, content) => {
    expect(await read(content)).toMatchObject({
      headings: HEADINGS,
      rows: [{ cells: ROW, problem: null }],
    });
  });

  test('a code page is asked about, never guessed', async () => {
    const bytes = Buffer.from(
      'Store code;Name;Price\n0042;Caf\xe9 \x93Nord\x94;1,50 \x80',
      'latin1',
    );
    const question = sheetQuestionIn(await read(bytes).catch(refusal => refusal));
    expect(question?.choices[0]).toEqual({ value: 'windows-1252', label: 'Western European' });
    expect(await cellsOf(bytes, { encoding: 'windows-1252' })).toEqual([ROW]);
  });

  test('rows keep the spreadsheet’s numbers, and a shifted one is marked', async () => {
    const { rows } = await read('Title\n\nStore code,Name\n1,"Two\nlines"\n\n2,Smith, Jones\n');
    expect(rows).toMatchObject([
      { number: 4, problem: null },
      { number: 6, problem: expect.stringContaining('more cells') },
    ]);
  });

  test.each([
    ['Row 2 has a quotation mark', 'Store code,Name\n1,"Quay\n2,Hill'],
    ['no rows under its headings', 'Store code,Name\n'],
    ['is empty', ' \n'],
    ['not a spreadsheet', Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    ['at most 20,000 rows', `Store code,Name\n${'1,a\n'.repeat(20_001)}`],
    ['at most 200 columns', `${'a,'.repeat(201)}\n1`],
  ])('refuses with "%s"', async (message, content) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});

describe('workbooks', () => {
  test('codes keep their zeros, and sums lose their binary noise', async () => {
    const row = [{ value: 42, format: '0000' }, true, 0.1 + 0.2];
    const { rows } = await read(await writeExcelFile([HEADINGS, row]).toBuffer());
    expect(rows).toMatchObject([{ cells: ['0042', 'TRUE', '0.3'], numeric: [2] }]);
  });

  test.each([
    [12.5, '"$"#,##0.00', '12.5', '$12.50'],
    [0.035, '0.00', '0.035', '0.04'],
    [0.2, '0%', '0.2', '20%'],
    [1299.5, '#,##0.00\\ [$€-407]', '1299.5', '1.299,50 €'],
    [41011234, '00000\\-0000', '04101-1234', '04101-1234'],
    [2075550101, '\\(###\\)\\ ###\\-####', '2075550101', '(207) 555-0101'],
    [771234567890, '0.00E+00', '771234567890', '771234567890'],
    [46460, 'd mmmm yyyy', '2027-03-14', '14 March 2027'],
    [2, '0" <&>"', '2', '2 <&>'],
  ])('%d formatted %s is %s in a record and %s in print', async (value, format, exact, shown) => {
    const bytes = await writeExcelFile([HEADINGS, ['A1', 'Quay', { value, format }]]).toBuffer();
    expect(await cellsOf(bytes)).toEqual([['A1', 'Quay', exact]]);
    const { rows } = await parseSheet({ name: 'signs.xlsx', bytes }, [], 'shown');
    expect(rows[0].cells).toEqual(['A1', 'Quay', shown]);
  });

  test.each([
    [18, '9:00 AM'],
    [2, '46460.38'],
    [22, '2027-03-14 09:00'],
  ])('Excel’s built-in format %d prints as %s', async (id, shown) => {
    const row = ['A1', 'Quay', { value: 46460.375, format: '0.0' }];
    const parts = unzipSync(await writeExcelFile([HEADINGS, row]).toBuffer());
    const styles = strFromU8(parts['xl/styles.xml']).replace(
      /(?<=<xf [^>]*numFmtId=")\d{3}/,
      `${id}`,
    );
    const bytes = Buffer.from(zipSync({ ...parts, 'xl/styles.xml': strToU8(styles) }));
    expect((await parseSheet({ name: 'hours.xlsx', bytes }, [], 'shown')).rows[0].cells[2]).toBe(
      shown,
    );
  });

  test('a merged cell fills each row that it spans, and a merged header is no row', async () => {
    const down = (value: string, rowSpan: number) => ({ value, rowSpan });
    const data = [
      [down('Store code', 2), down('Name', 2), 'Price'],
      [null, null, 'each'],
      ['A1', down('Quay', 3), 1],
      [null, null, null],
      ['A2', null, 2],
      ['A3', null, 3],
    ];
    expect(await cellsOf(await writeExcelFile(data, { sheet: 'Q&A' }).toBuffer())).toEqual([
      ['A1', 'Quay', '1'],
      ['A2', 'Quay', '2'],
      ['A3', '', '3'],
    ]);
  });

  test('a failed formula does not pass for an empty cell', async () => {
    const failed = '<c r="C2" t="e"><f>NA()</f><v>#N/A</v></c>';
    const bytes = await workbookWith(xml => xml.replace(/<c r="C2".*?<\/c>/, failed));
    expect(await cellsOf(bytes)).toEqual([['A1', 'Quay', '#N/A']]);
  });

  test('several sheets are asked about, unless only one has the headings', async () => {
    const sheets = [
      { sheet: 'Notes', data: [['Read me']] },
      { sheet: 'Stores', data: [HEADINGS, ROW] },
    ];
    expect(await cellsOf(await writeExcelFile(sheets).toBuffer())).toEqual([ROW]);
    const bytes = await writeExcelFile([...sheets, { sheet: 'Old', data: [HEADINGS] }]).toBuffer();
    await expect(read(bytes)).rejects.toThrow('several sheets');
    expect(await cellsOf(bytes, { worksheet: 'Stores' })).toEqual([ROW]);
  });

  test('formatting far beyond the data is no obstacle, and rows keep their numbers', async () => {
    const formatted = '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>';
    const bytes = await workbookWith(xml =>
      xml.replace(/r="([A-C]?)2"/g, 'r="$19"').replace('</sheetData>', formatted),
    );
    expect((await read(bytes)).rows).toMatchObject([{ number: 9, cells: ['A1', 'Quay', '7'] }]);
  });

  test('limits apply before anything is laid out in memory', async () => {
    const farRight = await workbookWith(xml => xml.replace('"C2"', '"XFD2"'));
    await expect(read(farRight)).rejects.toThrow('at most 200 columns');

    const huge = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(300_000) }));
    const unpackedSizeAt = huge.lastIndexOf('PK\x01\x02') + 24;
    huge.writeUInt32LE(201 * 2 ** 20, unpackedSizeAt);
    await expect(read(huge)).rejects.toThrow('at most 200 MB when unpacked');
    await expect(read(huge.subarray(0, 100))).rejects.toThrow('cannot be read');
  });
});

describe('exports', () => {
  const unit = fc.constantFrom(...'=+-@\'",;\t\n 0aé😀<&', '_x0041_', '="');
  const texts = fc.array(fc.string({ unit, maxLength: 6 }), { minLength: 1, maxLength: 30 });
  const tableOf = (values: string[]) => ({
    name: 'Stores',
    headings: HEADINGS.slice(0, 2),
    rows: values.map(text => ['007', text]),
  });

  test.each(SHEET_FORMATS)('any text comes back from %s as it went', async format => {
    await fc.assert(
      fc.asyncProperty(texts, async values => {
        const cells = await cellsOf(await tableBytes(tableOf(values), format));
        expect(cells).toEqual(values.map(text => ['007', tidy(text)]));
      }),
      { numRuns: format === 'csv' ? 200 : 15 },
    );
  });

  test('no text starts a formula', async () => {
    await fc.assert(
      fc.asyncProperty(texts, async values => {
        const csv = (await tableBytes(tableOf(values), 'csv')).toString();
        const cells = Papa.parse<string[]>(csv, { delimiter: ',' }).data.flat();
        expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      }),
    );
    const parts = unzipSync(await tableBytes(tableOf(['=1+1']), 'xlsx'));
    expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toContain('<f');
  });

  test('amounts and days keep their types', async () => {
    const rows = [[amountCell(-1_234_50, 'USD'), amountCell(500, 'JPY'), { day: '2027-01-05' }]];
    const table = { name: 'Spend', headings: HEADINGS, rows };
    expect((await tableBytes(table, 'csv')).toString()).toContain('-1234.50,500,2027-01-05');
    expect((await read(await tableBytes(table, 'xlsx'))).rows).toMatchObject([
      { cells: ['-1234.5', '500', '2027-01-05'], numeric: [0, 1] },
    ]);
  });
});

test.each([
  [['', 'Grand total:', '$1,320.25'], true],
  [['Total', 'Whole grain cereal', '', '4.99'], false],
  [['Total', '4.99'], false],
])('%j is a row of totals: %s', (cells, expected) => {
  expect(isTotalsRow({ number: 9, cells, numeric: [], problem: null })).toBe(expected);
});

test('headings match loosely, each field once, and a label beats an alias', () => {
  const headings = ['Store', 'STORE #', 'name*', 'Price (per 1,000)', 'Price (USD)', 'Name_'];
  expect(matchColumns(headings, TARGETS)).toEqual([null, 'code', 'name', null, 'price', null]);
});
