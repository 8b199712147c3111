import { expect, test } from 'vitest';
import { layOut } from '../../../artwork/layOut';
import { faceFor } from '../../../functions/src/fonts/fallbackFonts';
import { cardWith, textElement } from '../../support/pdfArtwork';

function linesOf(words, letter, frame = {}) {
  const fonts = new Map([['lato', faceFor(letter, 'Regular')]]);
  const { pages, problems } = layOut(cardWith([textElement(frame)], { fonts }), { words });
  expect(problems).toEqual([]);
  return pages[0].marks[0].lines;
}

const fromLeft = line => line.glyphs.map(glyph => String.fromCodePoint(...glyph.codePoints));
const idsOf = ([line]) => line.glyphs.map(glyph => glyph.id);
const [alef, bet, gimel] = 'אבג';

test('right-to-left text is reversed, apart from its numbers, and its brackets are mirrored', () => {
  const [line] = linesOf(`${alef}${bet} (12) ${gimel}`, alef);
  expect(fromLeft(line)).toEqual([gimel, ...' (12) ', bet, alef]);
});

test('a wrapped line keeps the direction of its paragraph', () => {
  const lines = linesOf(`${alef.repeat(4)} Ok!`, alef, { width: 36, height: 40, minSize: 12 });
  expect(lines.map(fromLeft)).toEqual([[...alef.repeat(4)], [...'!Ok']]);
});

test('Arabic letters take their joining forms', () => {
  expect(new Set(idsOf(linesOf('م'.repeat(3), 'م'))).size).toBe(3);
});

test('Devanagari is shaped alike on its own and after a Latin word', () => {
  const alone = idsOf(linesOf('क्षत्रिय', 'क'));
  expect(idsOf(linesOf('Dr क्षत्रिय', 'क')).slice(3)).toEqual(alone);
});
