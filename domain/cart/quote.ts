import sumBy from 'lodash/sumBy';
import { Refusal } from '../calls/refusal';
import { isVisibleTo, unitPriceAt, type Item } from '../catalog/item';
import { quantityProblem, stockProblem } from '../catalog/quantity';
import { lineAmount, type Amount, type UnitPrice } from '../money/amounts';
import { totalsOf, type Totals } from '../orders/totals';
import type { PricingSettings } from '../organisation/organisation';
import type { Role } from '../users/user';
import { hasArtwork, quantitiesByItem, type Selection } from './cartEntry';

export interface QuotedLine extends Selection {
  id: string;
  /** Null when the item is no longer available to this person. */
  item: Item | null;
  unitPrice: UnitPrice;
  amount: Amount;
  problem: { code: 'invalid' | 'outOfStock'; message: string } | null;
}

export interface Quote extends Totals {
  lines: QuotedLine[];
}

export function lineProblem(item: Item, qty: number, itemQty: number): QuotedLine['problem'] {
  const quantity = quantityProblem(item, qty, itemQty);
  if (quantity) return { code: 'invalid', message: quantity };
  const stock = item.stocked ? stockProblem(item.stockOnHand, itemQty) : null;
  return stock ? { code: 'outOfStock', message: stock } : null;
}

/** Prices and checks a cart. The cart's preview and the server both call this. */
export function quoteCart(
  selections: (Selection & { id: string })[],
  items: ReadonlyMap<string, Item>,
  role: Role,
  settings: PricingSettings,
): Quote {
  const itemQuantities = quantitiesByItem(selections);
  const lines = selections.map((selection): QuotedLine => {
    const item = items.get(selection.itemId);
    if (!item || !isVisibleTo(item, role)) {
      const problem = { code: 'invalid', message: 'No longer available' } as const;
      return { ...selection, item: null, unitPrice: 0, amount: 0, problem };
    }
    const itemQty = itemQuantities.get(item.id) ?? 0;
    const unitPrice = unitPriceAt(item, itemQty);
    return {
      ...selection,
      itemName: item.name,
      item,
      unitPrice,
      amount: lineAmount(selection.qty, unitPrice, settings.currency),
      problem:
        item.templateId === null && hasArtwork(selection)
          ? { code: 'invalid', message: 'No longer personalised. Remove it and add it again' }
          : lineProblem(item, selection.qty, itemQty),
    };
  });
  const destinations = lines.length > 0 ? [sumBy(lines, line => line.amount)] : [];
  return { lines, ...totalsOf(destinations, settings) };
}

/** Names the first line that cannot be ordered, and lists them all by field. */
export function quoteRefusal({ lines }: Pick<Quote, 'lines'>): Refusal | null {
  const first = lines.find(line => line.problem);
  if (!first?.problem) return null;
  const fields = Object.fromEntries(
    lines.flatMap(({ problem }, index) => (problem ? [[`lines.${index}`, problem.message]] : [])),
  );
  return new Refusal(first.problem.code, `${first.itemName}: ${first.problem.message}`, { fields });
}
