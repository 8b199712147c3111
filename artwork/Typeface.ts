import './textDecoder';
import { create, type Font } from 'fontkit';
import range from 'lodash/range';
import type { Direction } from './lines';
import { PairCache } from './shaping/PairCache';
import { RecentRuns } from './shaping/RecentRuns';
import { shapeInFull, type ShapedRun } from './shaping/shapedRun';

/** Learning pairs pays only over many texts, so a first proof does not wait for it. */
const TEXTS_BEFORE_PAIRS = 200;
const ASCII = /^[ -~]*$/;
const INVISIBLE = /[\n\u200b-\u200f]/;

export class Typeface {
  readonly font: Font;
  private readonly recent = { ltr: new RecentRuns(), rtl: new RecentRuns() };
  private readonly printable = new Set<string>();
  private readonly hasAscii: boolean;
  private pairs: PairCache | undefined;
  private textsShaped = 0;

  constructor(bytes: Uint8Array) {
    const opened = create(bytes);
    if ('fonts' in opened) throw new Error('This is a collection of fonts');
    this.font = opened;
    this.hasAscii = range(0x20, 0x7f).every(code => opened.hasGlyphForCodePoint(code));
  }

  /** The first visible character that this font cannot print. */
  missingFrom(text: string): string | undefined {
    if (this.hasAscii && ASCII.test(text)) return undefined;
    for (const character of text) {
      if (this.printable.has(character) || INVISIBLE.test(character)) continue;
      if (!this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
      this.printable.add(character);
    }
    return undefined;
  }

  /** Never word by word, which would change the kerning. */
  shape(text: string, direction: Direction): ShapedRun {
    return this.recent[direction].get(text, () => {
      if (++this.textsShaped === TEXTS_BEFORE_PAIRS) this.pairs = new PairCache(this.font);
      const kerned = direction === 'ltr' ? this.pairs?.shape(text) : null;
      return kerned ?? shapeInFull(this.font, text, direction);
    });
  }
}
