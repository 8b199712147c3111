import MiniSearch from 'minisearch';
import type { Item } from '../../../../domain/catalog/item';
import { fold } from '../../../../domain/records';

/** A near miss in a word is a typo. In a number, it is another item. */
function typosAllowed(term: string): number {
  if (/\d/.test(term) || term.length < 4) return 0;
  return term.length < 6 ? 1 : 2;
}

/** Typo-tolerant search that indexes an item again only when its details change. */
export class CatalogSearch {
  private readonly index = new MiniSearch({
    fields: ['name', 'sku', 'description'],
    processTerm: fold,
    searchOptions: {
      prefix: true,
      fuzzy: typosAllowed,
      combineWith: 'AND',
      boost: { name: 4, sku: 4 },
    },
  });
  private source: Item[] = [];
  private indexed = new Map<string, Item>();

  /** The matching items, best first. */
  find(items: Item[], typed: string): Item[] {
    if (!typed.trim()) return items;
    if (items !== this.source) this.follow(items);
    return this.index.search(typed).flatMap(({ id }) => this.indexed.get(id as string) ?? []);
  }

  private follow(items: Item[]): void {
    const current = new Map(items.map(item => [item.id, item]));
    for (const [id, { version }] of this.indexed) {
      if (current.get(id)?.version !== version) this.index.discard(id);
    }
    for (const { id, name, sku, description } of items) {
      // People type a SKU with or without its punctuation.
      const skus = `${sku} ${sku.replace(/[\s\-_./]/g, '')}`;
      if (!this.index.has(id)) this.index.add({ id, name, sku: skus, description });
    }
    this.source = items;
    this.indexed = current;
  }
}
