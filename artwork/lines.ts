import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';

export type Direction = 'ltr' | 'rtl';

/** Text that is shaped in one go: one direction and one writing system. */
export interface TextRun {
  text: string;
  direction: Direction;
}

const bidi = bidiFactory();
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const BEYOND_LATIN = /[\u0370-\u1dff\u1f00-\u1fff\u2e80-\uffff]/;
const LATIN_LETTER = /[a-z\u00c0-\u024f\u1e00-\u1eff]/i;
/** Where Greek, Cyrillic, Armenian, Hebrew and Arabic begin. */
const ALPHABETS = [0x370, 0x400, 0x530, 0x590, 0x600];

/** Null for digits, spaces and punctuation, which belong with their neighbours. */
function scriptOf(character: string): number | null {
  const code = character.codePointAt(0) ?? 0;
  if (code >= 0x370 && code < 0x900) return ALPHABETS.filter(start => start <= code).length;
  // From Devanagari to Lao, each script has a block of 128.
  if (code >= 0x900 && code < 0xf00) return code >> 7;
  return LATIN_LETTER.test(character) ? 0 : null;
}

/** Splits a run wherever `kindOf` changes, and gives the parts from left to right. */
export function splitRun<Kind>(
  { text, direction }: TextRun,
  kindOf: (character: string, current: Kind | null) => Kind | null,
): (TextRun & { kind: Kind | null })[] {
  const parts: (TextRun & { kind: Kind | null })[] = [];
  for (const character of text) {
    const last = parts[parts.length - 1];
    const kind = kindOf(character, last?.kind ?? null) ?? last?.kind ?? null;
    if (last && (last.kind ?? kind) === kind) {
      last.text += character;
      last.kind = kind;
    } else {
      parts.push({ text: character, direction, kind });
    }
  }
  return direction === 'rtl' ? parts.reverse() : parts;
}

export function directionOf(paragraph: string): Direction {
  if (!RIGHT_TO_LEFT.test(paragraph)) return 'ltr';
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? 'rtl' : 'ltr';
}

function splitByDirection(line: string, base: Direction): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line, base);
  const order = bidi.getReorderedIndices(line, embedding);
  const runs: (TextRun & { level: number; place: number })[] = [];
  embedding.levels.forEach((level, index) => {
    const typed = line.charAt(index);
    const direction = level % 2 ? 'rtl' : 'ltr';
    const text = direction === 'rtl' ? (bidi.getMirroredCharacter(typed) ?? typed) : typed;
    const last = runs[runs.length - 1];
    if (last?.level === level) last.text += text;
    else runs.push({ text, direction, level, place: order.indexOf(index) });
  });
  return runs.sort((a, b) => a.place - b.place);
}

/** From left to right. fontkit shapes a whole run by the script of its first letter. */
export function runsOf(line: string, base: Direction): TextRun[] {
  const runs =
    base === 'rtl' || RIGHT_TO_LEFT.test(line)
      ? splitByDirection(line, base)
      : [{ text: line, direction: base }];
  return BEYOND_LATIN.test(line) ? runs.flatMap(run => splitRun(run, scriptOf)) : runs;
}

/** Breaks where Unicode allows. A word wider than `width` gets a line of its own. */
export function wrap<Line extends { width: number }>(
  paragraph: string,
  width: number,
  set: (text: string) => Line,
): Line[] {
  const whole = set(paragraph);
  if (whole.width <= width) return [whole];

  const part = (from: number, to: number): Line => set(paragraph.slice(from, to).trimEnd());
  const breaker = new LineBreaker(paragraph);
  const lines: Line[] = [];
  let start = 0;
  let end = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (end > start && part(start, next.position).width > width) {
      lines.push(part(start, end));
      start = end;
    }
    end = next.position;
  }
  return [...lines, part(start, end)];
}
