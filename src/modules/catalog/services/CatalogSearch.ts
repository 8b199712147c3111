import memoize from 'lodash/memoize';
import SearchableMap from 'minisearch/SearchableMap';
import type { Item } from '../../../../domain/catalog/item';
import { fold } from '../../../../domain/records';

/** How long indexing may hold up the screen at a time. */
const SLICE_MS = 8;
/** The first cards are painted before it begins. */
const HEAD_START_MS = 200;

const MATCH_SCORES = { typo: 1, start: 2, whole: 3 };
const TITLE_WEIGHT = 4;
const OPENING_LENGTH = 3;

/** The entries that have a word in their name or SKU, and in their description. */
interface Uses {
  titles: number[];
  descriptions: number[];
}

const noUses = (): Uses => ({ titles: [], descriptions: [] });

function wordsOf(text: string): string[] {
  return fold(text)
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);
}

/** A near miss in a word is a typo. In a number, it is another item. */
function typosAllowed(term: string): number {
  if (/\d/.test(term) || term.length < 4) return 0;
  return term.length < 6 ? 1 : 2;
}

/**
 * Typo-tolerant search that indexes an item again only when its details change. It scores into
 * typed arrays, because one letter can match every item, and an object for each match is too slow.
 */
export class CatalogSearch {
  private readonly words = new SearchableMap<Uses>();
  /** Words by their first letters alone, since thousands of SKUs can share those. */
  private readonly openings = new SearchableMap<Uses>();
  private readonly known = new Map<string, { version: number; entry: number }>();
  private readonly usesOf = memoize((word: string) => [
    this.words.fetch(word, noUses),
    this.openings.fetch(word.slice(0, OPENING_LENGTH), noUses),
  ]);
  private entryCount = 0;
  private items: Item[] = [];
  /** The entry of each of `items`, as far as they have been indexed. */
  private entries: number[] = [];

  /** Indexes between frames, so that the first keystroke need not. Returns the way to stop. */
  prepare(items: Item[]): () => void {
    const step = (): void => {
      if (!this.index(items, Date.now() + SLICE_MS)) timer = setTimeout(step, 0);
    };
    let timer = setTimeout(step, HEAD_START_MS);
    return () => clearTimeout(timer);
  }

  /** The items that match every word, best first. */
  find(items: Item[], typed: string): Item[] {
    const terms = [...new Set(wordsOf(typed))];
    if (terms.length === 0) return items;
    this.index(items, Infinity);
    const scores = terms.map(term => this.scoresFor(term));

    const byScore: Item[][] = [];
    items.forEach((item, position) => {
      const entry = this.entries[position] ?? -1;
      let total = 0;
      for (const { [entry]: score } of scores) {
        if (!score) return;
        total += score;
      }
      (byScore[total] ??= []).push(item);
    });
    return byScore.reduceRight((best, next) => best.concat(next), []);
  }

  private scoresFor(term: string): Uint8Array {
    const scores = new Uint8Array(this.entryCount);
    const raise = (entries: number[], score: number): void => {
      for (const entry of entries) scores[entry] = Math.max(scores[entry] ?? 0, score);
    };
    const credit = (uses: Uses | undefined, score: number): void => {
      raise(uses?.titles ?? [], score * TITLE_WEIGHT);
      raise(uses?.descriptions ?? [], score);
    };

    credit(this.words.get(term), MATCH_SCORES.whole);
    const starts =
      term.length > OPENING_LENGTH ? this.words.atPrefix(term) : this.openings.atPrefix(term);
    for (const uses of starts.values()) credit(uses, MATCH_SCORES.start);
    for (const [uses] of this.words.fuzzyGet(term, typosAllowed(term)).values()) {
      credit(uses, MATCH_SCORES.typo);
    }
    return scores;
  }

  /** True once every item is indexed. */
  private index(items: Item[], until: number): boolean {
    if (items !== this.items) [this.items, this.entries] = [items, []];
    for (let item; (item = items[this.entries.length]);) {
      const known = this.known.get(item.id);
      if (known?.version === item.version) this.entries.push(known.entry);
      else if (Date.now() > until) return false;
      else this.entries.push(this.add(item));
    }
    return true;
  }

  private add({ id, version, name, sku, description }: Item): number {
    const entry = this.entryCount++;
    const note = (text: string, place: keyof Uses): void => {
      for (const word of new Set(wordsOf(text))) {
        for (const uses of this.usesOf(word)) uses[place].push(entry);
      }
    };
    // People type a SKU with or without its punctuation.
    note(`${name} ${sku} ${sku.replace(/[\s\-_./]/g, '')}`, 'titles');
    note(description, 'descriptions');
    this.known.set(id, { version, entry });
    return entry;
  }
}
