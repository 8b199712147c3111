import type { Font } from 'fontkit';
import { GrowingRun, UNMOVED, type Position, type ShapedRun } from './shapedRun';
import { triggersOf, type Trigger } from './triggers';

/** What fontkit made of one character. */
interface Single {
  character: string;
  id: number;
  codePoints: number[];
  position: Position;
  /** Those that begin with it. */
  triggers: Trigger[];
  pairs: Map<Single, Pair>;
}

/** How fontkit moved each of two characters once they stood together. */
interface Pair {
  first: Position;
  second: Position;
  triggers: Trigger[];
}

const LETTER = /[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]/;
const OF_NO_SCRIPT = /[ -~\u00a0£¥©®°·‐-‧€]/;

const difference = (a: Position, b: Position): Position => ({
  xOffset: a.xOffset - b.xOffset,
  yOffset: a.yOffset - b.yOffset,
  xAdvance: a.xAdvance - b.xAdvance,
});
const sum = (a: Position, b = UNMOVED, c = UNMOVED): Position => ({
  xOffset: a.xOffset + b.xOffset + c.xOffset,
  yOffset: a.yOffset + b.yOffset + c.yOffset,
  xAdvance: a.xAdvance + b.xAdvance + c.xAdvance,
});

/** Remembers fontkit's kerning, for the Latin texts to which a font does nothing else. */
export class PairCache {
  private readonly triggers: Trigger[];
  private readonly em: number;
  /** A text without letters is shaped under the font's default script, whose rules may differ. */
  private readonly singles = {
    latn: new Map<string, Single | null>(),
    zzzz: new Map<string, Single | null>(),
  };

  constructor(private readonly font: Font) {
    this.triggers = triggersOf(font);
    this.em = font.unitsPerEm;
  }

  /** Exactly what shaping in full gives, or null when only that can tell. */
  shape(text: string): ShapedRun | null {
    const script = LETTER.test(text) ? 'latn' : 'zzzz';
    const known = this.singles[script];
    const singles: Single[] = [];
    for (const character of text) {
      let single = known.get(character);
      if (single === undefined) known.set(character, (single = this.askSingle(character, script)));
      if (!single) return null;
      singles.push(single);
    }

    const run = new GrowingRun();
    let before: Pair | undefined;
    for (const single of singles) {
      const index = run.glyphs.length;
      const next = singles[index + 1];
      const pair = next && (single.pairs.get(next) ?? this.askPair(single, next, script));
      if (pair && pair.triggers.length > 0 && isTriggered(pair, singles, index)) return null;
      run.append(single, sum(single.position, before?.second, pair?.first), this.em);
      before = pair;
    }
    return run;
  }

  private askSingle(character: string, script: string): Single | null {
    if (!LETTER.test(character) && !OF_NO_SCRIPT.test(character)) return null;
    const { id } = this.font.glyphForCodePoint(character.charCodeAt(0));
    const triggers = this.triggers.filter(([test]) => test?.(id));
    if (triggers.some(trigger => trigger.length === 1)) return null;

    const { glyphs, positions } = this.font.layout(character, [], script);
    const [[glyph], [position]] = [glyphs, positions];
    if (glyphs.length > 1 || glyph?.id !== id || !position) return null;
    const { codePoints } = glyph;
    return { character, id, codePoints, position, triggers, pairs: new Map() };
  }

  private askPair(left: Single, right: Single, script: string): Pair {
    const { positions } = this.font.layout(left.character + right.character, [], script);
    const pair = {
      first: difference(positions[0] ?? UNMOVED, left.position),
      second: difference(positions[1] ?? UNMOVED, right.position),
      triggers: left.triggers.filter(([, test]) => test?.(right.id)),
    };
    left.pairs.set(right, pair);
    return pair;
  }
}

function isTriggered({ triggers }: Pair, singles: Single[], start: number): boolean {
  return triggers.some(trigger =>
    trigger.every((test, offset) => {
      const single = singles[start + offset];
      return single && test(single.id);
    }),
  );
}
