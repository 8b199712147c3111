import { invalidField, Refusal } from '../../../domain/calls/refusal';
import type { Item } from '../../../domain/catalog/item';
import {
  adjustmentProblem,
  describeStockChange,
  type StockAdjustment,
} from '../../../domain/stock/adjustment';
import type { adjustStockCall } from '../../../domain/stock/contracts';
import { levelAfter, shelfCount, type StockLevel } from '../../../domain/stock/stockLevel';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import { changesBetween, type Described } from '../common/edits';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { changeStock } from './changeStock';

function describe(level: StockLevel): Described {
  return {
    'On the shelf': formatCount(shelfCount(level)),
    'Free to order': formatCount(level.stockOnHand),
    Shortfall: formatCount(level.shortfall),
  };
}

/** An admin's receipt, count or write-off, with its line in the audit log. */
export function adjustStock(work: Work, item: Item, adjustment: StockAdjustment): Item {
  if (!item.stocked) {
    throw new Refusal('wrongState', `${item.name} is made to order, so it has no stock`);
  }
  const problem = adjustmentProblem(item, adjustment);
  if (problem) throw invalidField('qty', problem);

  const { kind, qty, reason } = adjustment;
  work.record({
    type: 'stock.adjusted',
    title: describeStockChange(adjustment),
    detail: reason,
    subject: { kind: 'item', id: item.id, name: item.name },
    changes: changesBetween(describe(item), describe(levelAfter(item, kind, qty))),
  });
  return changeStock(work, item, adjustment);
}

export const adjustItemStock: Handler<typeof adjustStockCall> = (call, input) =>
  call.commit(async work => {
    const { itemId, shelfSeen, ...adjustment } = input;
    const item = found(await work.tx.get(work.org.items.doc(itemId)), 'item');
    const shelf = shelfCount(item);
    // A count replaces the figure, so it would silently undo whatever moved in the meantime.
    if (adjustment.kind === 'count' && shelf !== shelfSeen) {
      const moved = `from ${formatCount(shelfSeen)} to ${formatCount(shelf)}`;
      const advice = 'Close this, check your count and enter it again';
      throw new Refusal('stale', `The shelf went ${moved} while you were counting. ${advice}`);
    }
    const { stockOnHand, reserved, shortfall } = adjustStock(work, item, adjustment);
    return { stockOnHand, reserved, shortfall };
  });
