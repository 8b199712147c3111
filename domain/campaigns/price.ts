import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type { Selection } from '../cart/cartEntry';
import { quoteCart, type Quote, type QuotedLine } from '../cart/quote';
import type { Item } from '../catalog/item';
import { LIMITS } from '../limits';
import type { Amount } from '../money/amounts';
import { apportion } from '../money/apportion';
import { shippingFor, totalsOf } from '../orders/totals';
import type { PricingSettings } from '../organisation/organisation';
import { getsAnything, quantityAt, type StoreRow } from './allocate';
import type { CampaignLine } from './campaign';

/** An item's quantity rules bind each store's share, not the sum of the shares. */
const ANY_QUANTITY = { minQty: 1, qtyStep: 1, maxQtyPerOrder: LIMITS.quantity };

export type SummedLine = Selection & { id: string };

export interface CampaignQuote extends Quote {
  /** Each receiving store's part of the total, by location id. */
  values: Map<string, Amount>;
}

/** Prices a campaign's lines, and checks their stock, as a cart's. */
export function quoteLines(
  lines: SummedLine[],
  items: ReadonlyMap<string, Item>,
  settings: PricingSettings,
): QuotedLine[] {
  const unbound = lines.flatMap(({ itemId }) => {
    const item = items.get(itemId);
    return item ? [[itemId, { ...item, ...ANY_QUANTITY }] as const] : [];
  });
  return quoteCart(lines, new Map(unbound), 'admin', settings).lines;
}

/** Leaves out the lines that no store gets, and the stores that get nothing. */
export function priceAllocation(
  planned: Pick<CampaignLine, 'id' | 'itemId' | 'itemName'>[],
  rows: StoreRow[],
  items: ReadonlyMap<string, Item>,
  settings: PricingSettings,
): CampaignQuote {
  const receiving = rows.filter(getsAnything);
  const columns = planned.map((_, at) => receiving.map(row => quantityAt(row, at)));
  const summed = planned.map(({ id, itemId, itemName }, at) => {
    const qty = sum(columns[at]);
    return { id, itemId, itemName, qty, personalisation: {}, dataRunId: null };
  });
  const lines = quoteLines(summed, items, settings);

  const parts = lines.map(({ amount }, at) => apportion(amount, columns[at] ?? []));
  const goods = receiving.map((_, at) => sumBy(parts, part => part[at] ?? 0));
  const totals = totalsOf(goods, settings);
  const taxable = goods.map(amount => amount + shippingFor(amount, settings));
  const taxes = apportion(totals.tax, taxable);
  const values = new Map(
    receiving.map(({ store }, at) => [store.id, (taxable[at] ?? 0) + (taxes[at] ?? 0)]),
  );
  return { lines: lines.filter(line => line.qty > 0), ...totals, values };
}
