import { Refusal } from '../../../domain/calls/refusal';
import { isLowStock, type Item } from '../../../domain/catalog/item';
import { stockProblem } from '../../../domain/catalog/quantity';
import type { Order } from '../../../domain/orders/order';
import { levelAfter, type StockChangeKind } from '../../../domain/stock/stockLevel';
import { formatCount } from '../../../domain/words';
import type { Work } from '../common/work';

export interface StockChange {
  kind: StockChangeKind;
  qty: number;
  reason: string;
  order?: Pick<Order, 'id' | 'number'>;
}

/** The only writer of stock. `item` must have been read in this transaction. */
export function changeStock(work: Work, item: Item, change: StockChange): Item {
  const { tx, org, now } = work;
  const { kind, qty, reason, order } = change;
  const problem = kind === 'reserve' && stockProblem(item.stockOnHand, qty);
  if (problem) {
    throw new Refusal('outOfStock', `${item.name}: ${problem}`, { data: { itemId: item.id } });
  }

  const level = levelAfter(item, kind, qty);
  tx.update(org.items.doc(item.id), { ...level, updatedAt: now });
  const entry = org.stockEntries.doc();
  tx.create(entry, {
    id: entry.id,
    itemId: item.id,
    kind,
    qty,
    change: level.stockOnHand - item.stockOnHand,
    level,
    reason,
    orderId: order?.id ?? null,
    orderNumber: order?.number ?? null,
    actorName: work.actorName,
    at: now,
  });

  const changed = { ...item, ...level, updatedAt: now };
  const fellLow = isLowStock(changed) && changed.stockOnHand < item.stockOnHand;
  if (fellLow || (isLowStock(item) && !isLowStock(changed))) {
    work.record({
      type: fellLow ? 'stock.low' : 'stock.recovered',
      title: fellLow ? 'Stock is low' : 'Stock is back above the reorder point',
      detail: `${formatCount(changed.stockOnHand)} free`,
      subject: { kind: 'item', id: item.id, name: item.name },
    });
  }
  return changed;
}
