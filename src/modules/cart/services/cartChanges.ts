import { quantitiesByItem, type CartEntry } from '../../../../domain/cart/cartEntry';
import { unitPriceAt, type Item } from '../../../../domain/catalog/item';
import { countOf } from '../../../../domain/words';

type Catalog = ReadonlyMap<string, Item>;

function changeOf(was: Item, now: Item | undefined, qty: number): string | null {
  const isShort = (item: Item): boolean => item.stocked && item.stockOnHand < qty;
  if (!now) return 'is no longer available';
  if (isShort(now) && !isShort(was)) return 'is now short of stock';
  return unitPriceAt(now, qty) === unitPriceAt(was, qty) ? null : 'has a new price';
}

/** What a newer catalog means for this cart, in a sentence. The cart's rows give the detail. */
export function cartChanges(entries: CartEntry[], before: Catalog, after: Catalog): string | null {
  const changes = [...quantitiesByItem(entries)].flatMap(([itemId, qty]) => {
    const was = before.get(itemId);
    const change = was && changeOf(was, after.get(itemId), qty);
    return change ? [`${was.name} in your cart ${change}`] : [];
  });
  if (changes.length < 2) return changes[0] ?? null;
  return `${countOf(changes.length, 'item')} in your cart changed in price or availability`;
}
