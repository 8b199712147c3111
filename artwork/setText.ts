import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import type { TemplateElement } from '../domain/templates/element';
import type { ShapedRun, Typeface } from './Typeface';

type TextElement = Extract<TemplateElement, { type: 'text' }>;

/** `x` and `y` are the left end of the baseline, in points. */
export interface TextLine extends ShapedRun {
  x: number;
  y: number;
}

const bidi = bidiFactory();
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const SIZE_STEP = 0.25;
const SHARE = { left: 0, top: 0, centre: 0.5, middle: 0.5, right: 1, bottom: 1 };

function shapeLine(face: Typeface, text: string, paragraph: string): ShapedRun {
  if (!RIGHT_TO_LEFT.test(paragraph)) return face.shape(text, 'ltr');

  const base = bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? 'rtl' : 'ltr';
  const embedding = bidi.getEmbeddingLevels(text, base);
  const order = bidi.getReorderedIndices(text, embedding);
  const runs: { text: string; level: number; place: number }[] = [];
  embedding.levels.forEach((level, index) => {
    const typed = text.charAt(index);
    const character = level % 2 ? (bidi.getMirroredCharacter(typed) ?? typed) : typed;
    const last = runs[runs.length - 1];
    if (last?.level === level) last.text += character;
    else runs.push({ text: character, level, place: order.indexOf(index) });
  });

  const line: ShapedRun = { glyphs: [], width: 0 };
  for (const run of runs.sort((a, b) => a.place - b.place)) {
    const shaped = face.shape(run.text, run.level % 2 ? 'rtl' : 'ltr');
    for (const glyph of shaped.glyphs) line.glyphs.push({ ...glyph, x: glyph.x + line.width });
    line.width += shaped.width;
  }
  return line;
}

function wrap(face: Typeface, paragraph: string, ems: number): ShapedRun[] {
  const whole = shapeLine(face, paragraph, paragraph);
  if (whole.width <= ems) return [whole];

  const part = (from: number, to: number): ShapedRun =>
    shapeLine(face, paragraph.slice(from, to).trimEnd(), paragraph);
  const breaker = new LineBreaker(paragraph);
  const lines: ShapedRun[] = [];
  let start = 0;
  let end = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (end > start && part(start, next.position).width > ems) {
      lines.push(part(start, end));
      start = end;
    }
    end = next.position;
  }
  return [...lines, part(start, end)];
}

/** Sets the text at the largest size that fits its frame, or else at the smallest allowed. */
export function setText(
  element: TextElement,
  face: Typeface,
  text: string,
): { size: number; lines: TextLine[]; fits: boolean } {
  const { width, height, lineHeight, minSize } = element;
  const shrunkBy = (steps: number): { size: number; runs: ShapedRun[]; fits: boolean } => {
    const size = Math.max(minSize, element.size - steps * SIZE_STEP);
    const room = Math.floor(height / (size * lineHeight) + 1e-6);
    const runs = text
      .split('\n')
      .flatMap(paragraph => wrap(face, paragraph, room > 1 ? width / size : Infinity));
    return {
      size,
      runs,
      fits: runs.length <= room && runs.every(run => run.width <= width / size),
    };
  };

  let best = shrunkBy(0);
  if (!best.fits) {
    let tooFew = 0;
    let enough = Math.ceil((element.size - minSize) / SIZE_STEP);
    while (enough - tooFew > 1) {
      const middle = (enough + tooFew) >> 1;
      if (shrunkBy(middle).fits) enough = middle;
      else tooFew = middle;
    }
    best = shrunkBy(enough);
  }

  const { size, runs, fits } = best;
  const { ascent, descent, unitsPerEm } = face.font;
  const leading = size * lineHeight;
  const top = element.y + (height - runs.length * leading) * SHARE[element.verticalAlign];
  const baseline = top + (leading + (size * (ascent + descent)) / unitsPerEm) / 2;
  const lines = runs.map((run, index) => ({
    ...run,
    x: element.x + (width - run.width * size) * SHARE[element.align],
    y: baseline + index * leading,
  }));
  return { size, lines, fits };
}
