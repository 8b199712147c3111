import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { piecesPerSheet, PRESS_SHEETS } from '../../../domain/templates/pressSheets';
import { writePrintFile } from '../../../functions/src/pdf/printFile';
import { cardWith, print, printRun, starterInputs, textElement } from '../../support/pdfArtwork';
import { pdfText } from '../../support/pdfReader';

const side = name => [textElement({ id: name, text: `${name}{{words}}`, x: 11, align: 'centre' })];
const card = cardWith(side('F'), { morePages: [side('B')] });
const rowsOf = length => Array.from({ length }, (_, row) => ({ words: String(row) }));

/** On each page: each card's text, the middle of its baseline and the way that is up for it. */
async function cardsOn(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const { items } = await (await document.getPage(number)).getTextContent();
    const cards = items.filter(item => /^[FB]\d+$/.test(item.str));
    pages.push(
      cards.map(({ str, width, transform: [a, b, c, d, x, y] }) => {
        const half = width / 2 / Math.hypot(a, b);
        return { text: str, x: x + a * half, y: y + b * half, up: [c, d] };
      }),
    );
  }
  await document.destroy();
  return pages;
}

/** Cuts the pile of sheets, and puts each place's pile under the one before. */
function cutAndStack(pages) {
  const fronts = pages.filter((_, index) => index % 2 === 0).flat();
  const apart = (a, b) => Math.round((a - b) / 10);
  return fronts.sort((a, b) => apart(b.y, a.y) || apart(a.x, b.x)).map(({ text }) => text);
}

test.each([
  ['Letter', 8],
  ['Tabloid', 16],
  ['12 × 18 in', 21],
  ['A4', 10],
  ['A3', 21],
  ['SRA3', 21],
])('%s takes %i cards, which stack in order with their own backs', async (sheet, count) => {
  expect(piecesPerSheet({ width: 252, height: 144, bleed: 9 }, sheet)).toBe(count);
  const rows = rowsOf(45);
  const pages = await cardsOn(await print(card, rows, { sheet }));
  expect(pages).toHaveLength(2 * Math.ceil(45 / count));
  expect(cutAndStack(pages)).toEqual(rows.map(row => `F${row.words}`));

  for (let index = 0; index < pages.length; index += 2) {
    for (const front of pages[index]) {
      const back = pages[index + 1].find(({ text }) => text === front.text.replace('F', 'B'));
      expect(PRESS_SHEETS[sheet].width - back.x).toBeCloseTo(front.x, 1);
      expect(back.y).toBeCloseTo(front.y, 1);
      expect(-back.up[0]).toBeCloseTo(front.up[0]);
      expect(back.up[1]).toBeCloseTo(front.up[1]);
    }
  }
});

test('one design fills the sheet, with a mark at both ends of every cut', async () => {
  const bytes = await print(card, rowsOf(1), { sheet: 'Letter' });
  expect((await cardsOn(bytes)).map(page => page.length)).toEqual([8, 8]);
  const upright = [...bytes.toString('latin1').matchAll(/(\d+) \d+ m \1 \d+ l/g)];
  expect(upright.map(mark => Number(mark[1])).sort((a, b) => a - b)).toEqual([
    45, 45, 297, 297, 315, 315, 567, 567,
  ]);
});

test('each file of a split run is a stack of its own, even when it holds one row', async () => {
  const run = printRun(card, rowsOf(12), { sheet: 'Letter', outOfTime: row => row === 11 });
  const first = await writePrintFile(run);
  const last = await writePrintFile({ ...run, fromRow: first.nextRow });
  expect([await cardsOn(first.bytes), await cardsOn(last.bytes)].flatMap(cutAndStack)).toEqual(
    run.rows.map(row => `F${row.words}`),
  );
});

test('a third page gets a blank back', async () => {
  const leaflet = cardWith(side('F'), { morePages: [side('B'), side('C')] });
  const pages = await pdfText(await print(leaflet, rowsOf(9), { sheet: 'Letter' }));
  expect(pages.map(text => /[FBC](?=\d)/.exec(text)?.[0] ?? '-').join('')).toBe('FBC-FBC-');
});

test('a piece larger than the sheet is refused', async () => {
  const printing = print(starterInputs()[1], [{ headline: 'Sale' }], { sheet: 'SRA3' });
  await expect(printing).rejects.toThrow('too large for SRA3');
});
