import uniq from 'lodash/uniq';
import { quantitiesByItem } from '../../../domain/cart/cartEntry';
import type { Item } from '../../../domain/catalog/item';
import { readAll } from '../common/documents';
import type { Work } from '../common/work';
import { changeStock, type StockChange } from './changeStock';

export type Items = ReadonlyMap<string, Item>;

export async function readItems({ tx, org }: Work, lines: { itemId: string }[]): Promise<Items> {
  const refs = uniq(lines.map(line => line.itemId)).map(id => org.items.doc(id));
  return new Map((await readAll(tx, refs)).map(item => [item.id, item]));
}

/** Makes one change for each item, of its sum over the lines. Returns the items as they now are. */
export function changeStockOfLines(
  work: Work,
  items: Items,
  lines: { itemId: string; qty: number }[],
  change: Omit<StockChange, 'qty'>,
): Items {
  const changed = new Map(items);
  for (const [itemId, qty] of quantitiesByItem(lines)) {
    const item = items.get(itemId);
    if (!item) throw new Error(`Item ${itemId} was not read before its stock was changed`);
    changed.set(itemId, changeStock(work, item, { ...change, qty }));
  }
  return changed;
}
