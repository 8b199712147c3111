import type { Font } from 'fontkit';
import { GrowingRun, UNMOVED, type Position, type ShapedRun } from './shapedRun';
import { triggersOf, type Trigger } from './triggers';

/** What fontkit made of one character, or of two that join. */
interface Single {
  text: string;
  script: string;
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
  /** What they join into, if no rule goes on from there. */
  ligature: Single | null;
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

function isMet({ tests }: Trigger, singles: Single[], start: number): boolean {
  return tests.every((test, offset) => {
    const single = singles[start + offset];
    return single && test(single.id);
  });
}

/**
 * Remembers fontkit's kerning and two-letter ligatures, for the Latin texts to which a font does
 * nothing else.
 */
export class PairCache {
  private readonly triggers: Trigger[];
  private readonly em: number;
  /** A text without letters is shaped under the font's default script, whose rules may differ. */
  private readonly singles = {
    latn: new Map<number, Single | null>(),
    zzzz: new Map<number, Single | null>(),
  };

  constructor(private readonly font: Font) {
    this.triggers = triggersOf(font);
    this.em = font.unitsPerEm;
  }

  /** Exactly what shaping in full gives, or null when only that can tell. */
  shape(text: string): ShapedRun | null {
    const typed = this.singlesOf(text);
    const singles = typed && this.withLigatures(typed);
    if (!singles) return null;

    const run = new GrowingRun();
    let before: Pair | undefined;
    for (const single of singles) {
      const pair = this.pairOf(single, singles[run.glyphs.length + 1]);
      run.append(single, sum(single.position, before?.second, pair?.first), this.em);
      before = pair;
    }
    return run;
  }

  private singlesOf(text: string): Single[] | null {
    const script = LETTER.test(text) ? 'latn' : 'zzzz';
    const known = this.singles[script];
    const singles: Single[] = [];
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      let single = known.get(code);
      if (single === undefined) {
        const character = text.charAt(index);
        const isPlain = LETTER.test(character) || OF_NO_SCRIPT.test(character);
        single = isPlain ? this.ask(character, script, this.font.glyphForCodePoint(code).id) : null;
        known.set(code, single);
      }
      if (!single) return null;
      singles.push(single);
    }
    return singles;
  }

  /** Null if any rule could match, other than two-letter ligatures that do not overlap. */
  private withLigatures(typed: Single[]): Single[] | null {
    const singles: Single[] = [];
    let isJoined = false;
    let next = 0;
    for (const single of typed) {
      const index = next++;
      const pair = this.pairOf(single, typed[next]);
      const ligature: Single | null = (!isJoined && pair?.ligature) || null;
      for (const trigger of pair?.triggers ?? []) {
        const isExpected = trigger.tests.length === 2 && trigger.ligature === (ligature?.id ?? -1);
        if (!isExpected && isMet(trigger, typed, index)) return null;
      }
      if (!isJoined) singles.push(ligature ?? single);
      isJoined = ligature !== null;
    }
    return singles;
  }

  /** Null unless the text becomes that one glyph, and no rule is about that glyph alone. */
  private ask(text: string, script: string, id: number): Single | null {
    const triggers = this.triggers.filter(({ tests }) => tests[0]?.(id));
    if (triggers.some(({ tests }) => tests.length === 1)) return null;

    const { glyphs, positions } = this.font.layout(text, [], script);
    const [[glyph], [position]] = [glyphs, positions];
    if (glyphs.length > 1 || glyph?.id !== id || !position) return null;
    return { text, script, id, codePoints: glyph.codePoints, position, triggers, pairs: new Map() };
  }

  private pairOf(left: Single, right: Single | undefined): Pair | undefined {
    return right && (left.pairs.get(right) ?? this.askPair(left, right));
  }

  private askPair(left: Single, right: Single): Pair {
    const text = left.text + right.text;
    const { positions } = this.font.layout(text, [], left.script);
    const triggers = left.triggers.filter(({ tests }) => tests[1]?.(right.id));
    const id = triggers.find(({ tests }) => tests.length === 2)?.ligature;
    const isFinal = id && !this.triggers.some(({ tests }) => tests.some(test => test(id)));
    const pair = {
      first: difference(positions[0] ?? UNMOVED, left.position),
      second: difference(positions[1] ?? UNMOVED, right.position),
      triggers,
      ligature: isFinal ? this.ask(text, left.script, id) : null,
    };
    left.pairs.set(right, pair);
    return pair;
  }
}
