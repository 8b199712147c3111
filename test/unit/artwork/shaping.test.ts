import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PairCache } from '../../../artwork/shaping/PairCache';
import { shapeInFull } from '../../../artwork/shaping/shapedRun';
import { Typeface } from '../../../artwork/Typeface';
import { googleFontPath } from '../../../functions/src/fonts/defaultFonts';

const fontOf = family => new Typeface(readFileSync(googleFontPath(family, 'Regular'))).font;

const pieces = fc.oneof(
  fc.string({ maxLength: 3 }),
  fc.constantFrom(
    ...'AV To ffi fl -> 3x9 12:30 (A) A-B 1⁄2 Łë ễ ĳ ’ – · e\u0301 \u00ad'.split(' '),
  ),
  fc.constantFrom(...' aefitrTWY1.,'),
);
const texts = fc.array(pieces, { maxLength: 6 }).map(parts => parts.join(''));

test.each(['Lato', 'Inter', 'NotoSansThai', 'NanumGothic'])(
  'remembered pairs equal full shaping in %s',
  family => {
    const font = fontOf(family);
    const cache = new PairCache(font);
    const answered = fc.sample(texts, 1_000).filter(text => cache.shape(text));
    expect(answered.length).toBeGreaterThan(300);
    for (const text of answered)
      expect(cache.shape(text), text).toEqual(shapeInFull(font, text, 'ltr'));
  },
);

test.each([
  ['Inter', 'Sale -> here'],
  ['Inter', '3x9'],
  ['Inter', 'Open 12:30'],
  ['Inter', 'A - B'],
])('%s shapes "%s" in full, for its ligature or alternate', (family, text) => {
  expect(new PairCache(fontOf(family)).shape(text)).toBeNull();
});

test('a two-letter ligature is remembered too', () => {
  const font = fontOf('Lato');
  const run = new PairCache(font).shape('Whitfield, office');
  expect(run.glyphs).toHaveLength(15);
  expect(run).toEqual(shapeInFull(font, 'Whitfield, office', 'ltr'));
});
