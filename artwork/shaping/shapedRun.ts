import type { Font } from 'fontkit';
import type { Direction } from '../lines';

class PlacedGlyph {
  constructor(
    readonly id: number,
    readonly codePoints: number[],
    readonly x: number,
    readonly y: number,
  ) {}
}

/** Lengths are in ems, with y upwards. */
export interface ShapedRun {
  glyphs: PlacedGlyph[];
  width: number;
}

/** In the font's own units. */
export interface Position {
  xOffset: number;
  yOffset: number;
  xAdvance: number;
}

export const UNMOVED: Position = { xOffset: 0, yOffset: 0, xAdvance: 0 };

/**
 * It uses no object or array literals. V8 would see the first rows' literals outlive a collection,
 * and then put every later run of a print file straight into long-lived memory.
 */
export class GrowingRun implements ShapedRun {
  readonly glyphs = Array.of<PlacedGlyph>();
  width = 0;

  append(
    { id, codePoints }: { id: number; codePoints: number[] },
    { xOffset, yOffset, xAdvance }: Position,
    em: number,
  ): void {
    this.glyphs.push(new PlacedGlyph(id, codePoints, this.width + xOffset / em, yOffset / em));
    this.width += xAdvance / em;
  }
}

export function shapeInFull(font: Font, text: string, direction: Direction): ShapedRun {
  const { glyphs, positions } = font.layout(text, [], undefined, undefined, direction);
  const [run, em] = [new GrowingRun(), font.unitsPerEm];
  glyphs.forEach((glyph, index) => run.append(glyph, positions[index] ?? UNMOVED, em));
  return run;
}
