import { create, type Font } from 'fontkit';

/** Lengths are in ems, with y upwards. */
export interface ShapedRun {
  glyphs: { id: number; x: number; y: number; codePoints: number[] }[];
  width: number;
}

const RUNS_KEPT = 2_000;

export class Typeface {
  readonly font: Font;
  private readonly runs = new Map<string, ShapedRun>();

  constructor(bytes: Uint8Array) {
    const opened = create(bytes);
    if ('fonts' in opened) throw new Error('This is a collection of fonts');
    this.font = opened;
  }

  /** The first visible character that this font cannot print. */
  missingFrom(text: string): string | undefined {
    return [...text].find(
      character =>
        !/[\n\u200b-\u200f]/.test(character) &&
        !this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  }

  /** Only whole runs are kept: shaping word by word would change the kerning. */
  shape(text: string, direction: 'ltr' | 'rtl'): ShapedRun {
    const known = this.runs.get(direction + text);
    if (known) return known;

    const { glyphs, positions } = this.font.layout(text, [], undefined, undefined, direction);
    const em = this.font.unitsPerEm;
    const run: ShapedRun = { glyphs: [], width: 0 };
    glyphs.forEach(({ id, codePoints }, index) => {
      const { xOffset = 0, yOffset = 0, xAdvance = 0 } = positions[index] ?? {};
      run.glyphs.push({ id, codePoints, x: run.width + xOffset / em, y: yOffset / em });
      run.width += xAdvance / em;
    });
    if (this.runs.size >= RUNS_KEPT) this.runs.clear();
    this.runs.set(direction + text, run);
    return run;
  }
}
