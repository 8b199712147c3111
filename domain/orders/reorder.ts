import { quantitiesByItem, type Selection } from '../cart/cartEntry';
import { unitPriceAt, type Item } from '../catalog/item';
import { allowedQuantity } from '../catalog/quantity';
import { LIMITS } from '../limits';
import { formatUnitPrice } from '../money/format';
import { formatCount } from '../words';
import type { Order } from './order';

export interface Reorder {
  selections: Selection[];
  /** One sentence for each item dropped and each thing changed. */
  notices: string[];
}

/** Fits an order's lines to today's catalog, beside what the cart already holds. */
export function planReorder(
  order: Pick<Order, 'lines' | 'currency'>,
  catalog: ReadonlyMap<string, Item>,
  cart: Selection[],
): Reorder {
  const taken = quantitiesByItem(cart);
  const notices = new Set<string>();
  const kept: { selection: Selection; item: Item; oldPrice: number }[] = [];

  for (const line of order.lines) {
    const item = catalog.get(line.itemId);
    if (!item) {
      notices.add(`${line.itemName} is no longer available and was left out.`);
      continue;
    }
    if (cart.length + kept.length >= LIMITS.orderLines) {
      notices.add(`${item.name} was left out: an order has at most ${LIMITS.orderLines} lines.`);
      continue;
    }

    const alreadyTaken = taken.get(item.id) ?? 0;
    const shortOfStock = item.stocked && item.stockOnHand < item.maxQtyPerOrder;
    const room = (shortOfStock ? item.stockOnHand : item.maxQtyPerOrder) - alreadyTaken;
    if (room < item.minQty) {
      const why = shortOfStock ? 'there is not enough in stock' : 'the cart has the most allowed';
      notices.add(`${item.name} was left out: ${why}.`);
      continue;
    }

    const qty = allowedQuantity({ ...item, maxQtyPerOrder: room }, line.qty);
    if (qty !== line.qty) {
      const why = shortOfStock && qty < line.qty ? 'what is in stock' : "today's limits";
      const change = `${formatCount(line.qty)} to ${formatCount(qty)}`;
      notices.add(`${item.name}: quantity changed from ${change} to fit ${why}.`);
    }
    taken.set(item.id, alreadyTaken + qty);
    const { personalisation, dataRunId } = line;
    const selection = { itemId: item.id, itemName: item.name, qty, personalisation, dataRunId };
    kept.push({ selection, item, oldPrice: line.unitPrice });
  }

  for (const { item, oldPrice } of kept) {
    const price = unitPriceAt(item, taken.get(item.id) ?? 0);
    if (price === oldPrice) continue;
    const [was, now] = [oldPrice, price].map(each => formatUnitPrice(each, order.currency));
    notices.add(`${item.name}: price changed from ${was} to ${now} each.`);
  }
  return { selections: kept.map(({ selection }) => selection), notices: [...notices] };
}
