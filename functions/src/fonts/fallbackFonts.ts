import { readFileSync } from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize';
import { Typeface } from '../../../artwork/Typeface';
import { googleFontPath, type Weight } from './defaultFonts';

type FontPath = (weight: Weight) => string;

const google =
  (family: string): FontPath =>
  weight =>
    googleFontPath(family, weight);
/** It has kana and traditional characters too. */
const han: FontPath = weight =>
  path.join(require.resolve('@embedpdf/fonts-sc'), `../../fonts/NotoSansHans-${weight}.otf`);

/** Each font is opened only once a character that it is for turns up. */
const FONTS = (
  [
    [/./su, google('Inter')],
    [/\p{scx=Arabic}/u, google('NotoSansArabic')],
    [/\p{scx=Hebrew}/u, google('NotoSansHebrew')],
    [/\p{scx=Thai}/u, google('NotoSansThai')],
    [/\p{scx=Devanagari}/u, google('NotoSansDevanagari')],
    [/\p{sc=Hangul}/u, google('NanumGothic')],
    [/[\u2000-\u{3ffff}]/u, han],
  ] as const
).map(([characters, pathOf]) => ({
  characters,
  open: memoize((weight: Weight) => new Typeface(readFileSync(pathOf(weight)))),
}));

/** The first of the business documents' fonts that has this character. */
export function faceFor(character: string, weight: Weight): Typeface | null {
  const font = FONTS.find(
    ({ characters, open }) => characters.test(character) && !open(weight).missingFrom(character),
  );
  return font?.open(weight) ?? null;
}
