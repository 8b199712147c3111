import omitBy from 'lodash/omitBy';
import { quantitiesByItem, type Selection } from '../cart/cartEntry';
import { unitPriceAt, type Item } from '../catalog/item';
import { allowedQuantity } from '../catalog/quantity';
import { LIMITS } from '../limits';
import { formatUnitPrice } from '../money/format';
import { wholeSetRules } from '../personalisation/copies';
import { parsePhotoValue } from '../templates/photoValue';
import type { Day } from '../time/calendar';
import { formatCount } from '../words';
import type { Order } from './order';
import type { OrderLine } from './orderLine';

export interface Reorder {
  selections: Selection[];
  /** One sentence for each item dropped and each thing changed. */
  notices: string[];
}

/** Photos and rows stay with the person who ordered them. */
function valuesToKeep(
  { personalisation, artwork }: OrderLine,
  item: Item,
  isOwn: boolean,
): { values: Selection['personalisation']; notice?: string } {
  if (!artwork) {
    const notice = item.templateId ? 'it is now personalised, so check its proof' : undefined;
    return { values: {}, notice };
  }
  if (!item.templateId) return { values: {}, notice: 'it is no longer personalised' };
  if (isOwn || artwork.photos.length === 0) return { values: personalisation };
  const isPhoto = (value: string): boolean =>
    artwork.photos.some(({ fileId }) => parsePhotoValue(value)?.fileId === fileId);
  return {
    values: omitBy(personalisation, isPhoto),
    notice: 'its photo is not yours and was left off',
  };
}

/** Fits an order's lines to today's catalog, beside what the cart already holds. */
export function planReorder(
  order: Pick<Order, 'lines' | 'currency'>,
  catalog: ReadonlyMap<string, Item>,
  cart: Selection[],
  { isOwn = true } = {},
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

    const run = item.templateId ? line.artwork?.run : null;
    if (run && !isOwn) {
      notices.add(`${item.name} was left out: its rows belong to the person who ordered it.`);
      continue;
    }
    const rules = run ? wholeSetRules(item, run.setSize) : item;
    if (!rules) {
      notices.add(
        `${item.name} was left out: no number of copies of its rows fits today's limits.`,
      );
      continue;
    }

    const alreadyTaken = taken.get(item.id) ?? 0;
    const shortOfStock = item.stocked && item.stockOnHand < item.maxQtyPerOrder;
    const room = (shortOfStock ? item.stockOnHand : item.maxQtyPerOrder) - alreadyTaken;
    if (room < rules.minQty) {
      const why = shortOfStock ? 'there is not enough in stock' : 'the cart has the most allowed';
      notices.add(`${item.name} was left out: ${why}.`);
      continue;
    }

    const qty = allowedQuantity({ ...rules, maxQtyPerOrder: room }, line.qty);
    if (qty !== line.qty) {
      const why = shortOfStock && qty < line.qty ? 'what is in stock' : "today's limits";
      const change = `${formatCount(line.qty)} to ${formatCount(qty)}`;
      notices.add(`${item.name}: quantity changed from ${change} to fit ${why}.`);
    }
    taken.set(item.id, alreadyTaken + qty);
    const { values: personalisation, notice } = valuesToKeep(line, item, isOwn);
    if (notice) notices.add(`${item.name}: ${notice}.`);
    const dataRunId = run?.id ?? null;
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

/** Where and how a repeat is sent and paid for. A rejected order also keeps its date and note. */
export function checkoutToRepeat(
  order: Order,
  today: Day,
): Pick<Order, 'locationId' | 'paymentMethod' | 'neededBy' | 'note'> & {
  costCentreId: string | null;
} {
  const { status, locationId, paymentMethod, costCentre, neededBy, note } = order;
  const rejected = status === 'rejected';
  return {
    locationId,
    paymentMethod,
    costCentreId: costCentre?.id ?? null,
    neededBy: rejected && neededBy !== null && neededBy >= today ? neededBy : null,
    note: rejected ? note : '',
  };
}
