import type { TemplateElement } from '../domain/templates/element';
import { directionOf, runsOf, wrap, type Direction } from './lines';
import type { ShapedRun } from './shaping/shapedRun';
import type { Typeface } from './Typeface';

type TextElement = Extract<TemplateElement, { type: 'text' }>;

/** `x` and `y` are the left end of the baseline, in points. */
export interface TextLine extends ShapedRun {
  x: number;
  y: number;
}

const SIZE_STEP = 0.25;
const SHARE = { left: 0, top: 0, centre: 0.5, middle: 0.5, right: 1, bottom: 1 };

function shapeLine(face: Typeface, text: string, base: Direction): ShapedRun {
  if (!text) return { glyphs: [], width: 0 };
  const shaped = runsOf(text, base).map(run => face.shape(run.text, run.direction));
  return shaped.reduce((line, { glyphs, width }) => ({
    glyphs: [...line.glyphs, ...glyphs.map(glyph => ({ ...glyph, x: glyph.x + line.width }))],
    width: line.width + width,
  }));
}

function setParagraph(face: Typeface, paragraph: string, ems: number): ShapedRun[] {
  const base = directionOf(paragraph);
  return wrap(paragraph, ems, text => shapeLine(face, text, base));
}

/** Sets the text at the largest size that fits its frame, or else at the smallest allowed. */
export function setText(
  element: TextElement,
  face: Typeface,
  text: string,
): { size: number; lines: TextLine[]; fits: boolean } {
  const { width, height, lineHeight, minSize } = element;
  const paragraphs = text.split('\n');
  const unbroken = paragraphs.map(each => shapeLine(face, each, directionOf(each)));
  const shrunkBy = (steps: number): { size: number; runs: ShapedRun[]; fits: boolean } => {
    const size = Math.max(minSize, element.size - steps * SIZE_STEP);
    const room = Math.floor(height / (size * lineHeight) + 1e-6);
    const runs =
      room > 1 ? paragraphs.flatMap(each => setParagraph(face, each, width / size)) : unbroken;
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
    glyphs: run.glyphs,
    width: run.width,
    x: element.x + (width - run.width * size) * SHARE[element.align],
    y: baseline + index * leading,
  }));
  return { size, lines, fits };
}
