import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { Item } from '../../../../domain/catalog/item';
import { compareNaturally } from '../../../../domain/naturalOrder';
import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { shelfCount } from '../../../../domain/stock/stockLevel';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { readAll } from '../../common/documents';
import type { OrgContext } from '../../common/work';
import type { Block, BusinessDocument, DocumentCell } from '../../pdf/documents/types';
import { linesLeft } from '../openWork';
import { figureColumn, TICK, TICK_COLUMN } from './parts';

type Wanted = OrderLine & { orderNumber: string };

const MOST_ORDERS_NAMED = 12;

/** The way that a picker walks: bin A2 before A10, and items without a bin last. */
function byBin(one: Item, other: Item): number {
  return (
    Number(!one.binLocation) - Number(!other.binLocation) ||
    compareNaturally(one.binLocation, other.binLocation) ||
    compareNaturally(one.sku, other.sku)
  );
}

function shareOut(lines: Wanted[]): string {
  const orders = Object.entries(groupBy(lines, line => line.orderNumber));
  if (orders.length > MOST_ORDERS_NAMED) return `For ${countOf(orders.length, 'order')}`;
  return orders
    .map(([number, own]) => `${formatCount(sumBy(own, 'qty'))} for ${number}`)
    .join(', ');
}

function itemRow(item: Item, lines: Wanted[]): DocumentCell[] {
  const qty = sumBy(lines, 'qty');
  const isShort = lines.some(line => line.reserved) && shelfCount(item) < qty;
  const warning = isShort && `Only ${formatCount(shelfCount(item))} on the shelf`;
  return [
    TICK,
    item.binLocation,
    item.sku,
    { text: item.name, detail: dotted(warning, shareOut(lines)) },
    formatCount(qty),
  ];
}

function section(title: string, items: Item[], lines: Wanted[]): Block[] {
  if (lines.length === 0) return [];
  const linesOf = new Map(Object.entries(groupBy(lines, line => line.itemId)));
  const rows = items.flatMap(item => {
    const own = linesOf.get(item.id);
    return own ? [itemRow(item, own)] : [];
  });
  const columns = [
    TICK_COLUMN,
    { heading: 'Bin', share: 1.6 },
    { heading: 'SKU', share: 2.2 },
    { heading: 'Item', share: 6 },
    figureColumn('Quantity'),
  ];
  return [
    { kind: 'heading', text: title },
    { kind: 'table', columns, rows },
  ];
}

/** One list of all that the orders have yet to ship, summed by SKU. */
export async function pickList(context: OrgContext, orders: Order[]): Promise<BusinessDocument[]> {
  const lines: Wanted[] = [];
  for (const order of orders) {
    for (const line of await linesLeft(context, order))
      lines.push({ ...line, orderNumber: order.number });
  }
  const refs = uniq(lines.map(line => line.itemId)).map(id => context.org.items.doc(id));
  const items = (await readAll(context.db, refs)).sort(byBin);
  const numbers = orders
    .map(order => order.number)
    .sort(compareNaturally)
    .join(', ');
  const reference = orders.length === 1 ? `Order ${numbers}` : countOf(orders.length, 'order');
  const blocks = [
    ...section(
      'From stock',
      items,
      lines.filter(line => line.reserved),
    ),
    ...section(
      'Made to order',
      items,
      lines.filter(line => !line.reserved),
    ),
  ];
  if (orders.length > 1)
    blocks.push({ kind: 'panels', panels: [{ label: 'Orders', lines: [numbers] }] });
  return [{ title: 'Pick list', reference, blocks }];
}
