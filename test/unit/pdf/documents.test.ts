import { expect, test } from 'vitest';
import { layOut } from '../../../artwork/layOut';
import { setLines } from '../../../functions/src/pdf/documents/text';
import { writeDocuments } from '../../../functions/src/pdf/documents/writeDocuments';
import { readLogo, starterInputs, starterValues } from '../../support/pdfArtwork';
import { pdfRaster, pdfText } from '../../support/pdfReader';

const write = (...documents) =>
  writeDocuments({
    letterhead: { name: 'Alder Outfitters', primaryColor: '#14594a', logoFileId: 'logo' },
    paper: 'Letter',
    documents: documents.map(each => ({ title: 'Slip', reference: 'A-1', blocks: [], ...each })),
    readFile: readLogo,
  });

const tableOf = rows => ({
  kind: 'table',
  columns: [
    { heading: 'Description', share: 3 },
    { heading: 'Amount', share: 1, align: 'right' },
  ],
  rows,
});

test('a table runs over pages under its headings, and each document numbers its own', async () => {
  const names = Array.from({ length: 70 }, (_, row) => `Item ${row}`);
  const totals = { kind: 'totals', rows: [{ label: 'Total', value: '$70.00', strong: true }] };
  const proof = { kind: 'proof', layout: layOut(starterInputs()[0], starterValues) };
  const pages = await pdfText(
    await write(
      { blocks: [tableOf(names.map(name => [name, '$1.00'])), totals] },
      { reference: 'A-2', blocks: [proof] },
    ),
  );

  expect(pages.join().match(/Item \d+/g)).toEqual(names);
  expect(pages.map(page => page.includes('Description'))).toEqual([true, true, true, false]);
  expect(pages.map(page => /A-\d Page.*/.exec(page)[0])).toEqual([
    'A-1 Page 1 of 3',
    'A-1 Page 2 of 3',
    'A-1 Page 3 of 3',
    'A-2 Page 1 of 1',
  ]);
  expect(pages[2]).toContain('Total $70.00');
  expect(pages[3]).toContain('Zoë Whitfield');
});

test('a cell longer than a page, or a word wider than its column, loses nothing', async () => {
  const lines = Array.from({ length: 90 }, (_, line) => `Line ${line}`);
  const table = tableOf([[lines.join('\n'), 'W'.repeat(200)]]);
  const text = (await pdfText(await write({ blocks: [table] }))).join();
  expect(text.match(/Line \d+/g)).toEqual(lines);
  expect(text.match(/W/g)).toHaveLength(200);
  expect(setLines('iW'.repeat(9) + 'W'.repeat(40), 'Bold', 8).every(line => line.width <= 8)).toBe(
    true,
  );
});

test('names print in any of the main writing systems', async () => {
  const leftToRight = [
    'Nguyễn Łukasz',
    'Ελένη',
    'Дмитрий',
    'สมชาย',
    'कमल',
    '陳大文 张伟',
    'やまだ タロウ',
    '김민준',
  ];
  const names = [...leftToRight, 'محمد', 'שרה', 'प्रिया', 'น้ำฝน', ') Tj (\\'];
  for (const weight of ['Regular', 'Bold']) {
    const lines = setLines(names.join('\n'), weight, 100);
    expect(lines.map(line => line.text)).toEqual(names);
    const glyphs = lines.flatMap(line => line.spans).flatMap(span => span.run.glyphs);
    expect(glyphs.filter(glyph => glyph.id === 0)).toEqual([]);
  }

  const bytes = await write({ blocks: [{ kind: 'paragraph', text: `${names.join('\n')}\n🦊` }] });
  const [text] = await pdfText(bytes);
  for (const name of [...leftToRight, 'محمد', 'שרה', ') Tj (\\', '□']) expect(text).toContain(name);
  expect(bytes.length).toBeLessThan(150_000);
});

test('the barcode on the page is Code 128', async () => {
  const page = await pdfRaster(await write({ barcode: '1042' }), 0, 6.25);
  const scan = await page
    .extract({ left: 2000, top: 700, width: 1700, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  const runs = [...scan]
    .map(level => (level < 128 ? 1 : 0))
    .join('')
    .match(/0+|1+/g);
  const widths = runs.slice(1, -1).map(run => Math.round(run.length / 6));
  // Start C, 10, 42, the check symbol (105 + 10 + 2 × 42) % 103 and stop, from the symbology's table.
  expect(widths.join('')).toBe(['211232', '221312', '112133', '114311', '2331112'].join(''));
});
