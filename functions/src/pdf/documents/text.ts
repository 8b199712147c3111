import { directionOf, runsOf, splitRun, wrap, type Direction } from '../../../../artwork/lines';
import type { ShapedRun } from '../../../../artwork/shaping/shapedRun';
import type { Typeface } from '../../../../artwork/Typeface';
import type { Weight } from '../../fonts/defaultFonts';
import { faceFor } from '../../fonts/fallbackFonts';
import type { PageWriter } from '../PageWriter';

/** A line in as many fonts as its characters need. Lengths are in ems. */
export interface MixedLine {
  text: string;
  width: number;
  spans: { face: Typeface; x: number; run: ShapedRun }[];
}

const STAYS_WITH_ITS_LETTER = /[\p{M}\p{Cf} ]/u;
const NO_FONT_HAS_IT = '□';
const graphemes = new Intl.Segmenter();

function printable(text: string, weight: Weight): string {
  return text
    .normalize()
    .replace(/[\s\p{Cc}]/gu, space => (/[\u00a0\u202f]/.test(space) ? '\u00a0' : ' '))
    .replace(/[^ -~]/gu, character => {
      if (faceFor(character, weight)) return character;
      return /\p{Default_Ignorable_Code_Point}/u.test(character) ? '' : NO_FONT_HAS_IT;
    });
}

export function setLine(
  text: string,
  weight: Weight = 'Regular',
  base: Direction = 'ltr',
): MixedLine {
  const faceOf = (character: string, current: Typeface | null): Typeface | null =>
    current && STAYS_WITH_ITS_LETTER.test(character) && !current.missingFrom(character)
      ? current
      : faceFor(character, weight);
  const line: MixedLine = { text, width: 0, spans: [] };
  for (const part of runsOf(text, base).flatMap(run => splitRun(run, faceOf))) {
    if (!part.kind) continue;
    const run = part.kind.shape(part.text, part.direction);
    line.spans.push({ face: part.kind, x: line.width, run });
    line.width += run.width;
  }
  return line;
}

/** Breaks a word that is wider than the line between its letters. */
function breakWord(word: MixedLine, ems: number, set: (text: string) => MixedLine): MixedLine[] {
  const letters = Array.from(graphemes.segment(word.text), ({ segment }) => segment);
  const usual = Math.max(1, Math.floor((letters.length * ems) / word.width));
  const lines: MixedLine[] = [];
  while (letters.length > 0) {
    let count = usual;
    while (count > 1 && set(letters.slice(0, count).join('')).width > ems) count -= 1;
    lines.push(set(letters.splice(0, count).join('')));
  }
  return lines;
}

/** Any text at all, whole, in lines no wider than `ems`. */
export function setLines(text: string, weight: Weight, ems: number): MixedLine[] {
  return text.split(/\r\n?|\n/).flatMap(typed => {
    const paragraph = printable(typed, weight);
    const base = directionOf(paragraph);
    const set = (part: string): MixedLine => setLine(part, weight, base);
    return wrap(paragraph, ems, set).flatMap(line =>
      line.width > ems ? breakWord(line, ems, set) : line,
    );
  });
}

/** `x` and `y` are the left end of the baseline. */
export function showLine(
  writer: PageWriter,
  { spans }: MixedLine,
  { x, y, size }: { x: number; y: number; size: number },
): string {
  return spans
    .map(span =>
      writer.glyphs({ face: span.face, size, lines: [{ ...span.run, x: x + span.x * size, y }] }),
    )
    .join(' ');
}
