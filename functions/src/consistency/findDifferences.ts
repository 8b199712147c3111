import sumBy from 'lodash/sumBy';
import { isLowStock } from '../../../domain/catalog/item';
import type { Order } from '../../../domain/orders/order';
import { spendOf } from '../../../domain/orders/spend';
import { shareOf } from '../../../domain/reports/orderShare';
import { NAMES_BOOK, rowsIn, type TotalRow } from '../../../domain/reports/totals';
import { leftToShip, unitsOf } from '../../../domain/shipments/shipment';
import { rowsOf } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import { pagesOf } from '../reports/books';
import { compareEmails } from './compareEmails';
import { compareMoney, compareNumbering } from './compareMoney';
import { Comparison, forEachOf } from './Comparison';

type Side = 'stored' | 'implied';

function addSpend(
  figures: Comparison,
  side: Side,
  {
    departmentId,
    month,
    spent,
    awaiting,
  }: Pick<Order, 'departmentId' | 'month'> & ReturnType<typeof spendOf>,
): void {
  figures.add(`Department ${departmentId}, spent in ${month}`, { [side]: spent });
  figures.add(`Department ${departmentId}, awaiting approval in ${month}`, { [side]: awaiting });
}

function addReportRows(figures: Comparison, side: Side, book: string, rows: TotalRow[]): void {
  for (const [key, spend, orders, units] of rows) {
    for (const [what, figure] of Object.entries({ spend, orders, units })) {
      figures.add(`Report for ${book}, ${what} of ${key}`, { [side]: figure });
    }
  }
}

async function addOrder(org: OrgStore, order: Order, figures: Comparison): Promise<void> {
  const destinations = rowsOf(await org.destinationsOf(order.id).get());
  const shared = sumBy(destinations, ({ value, credited }) => value - credited);
  figures.check(
    `Order ${order.number}, shared among destinations`,
    shared,
    order.total - order.credited,
  );

  addSpend(figures, 'implied', { ...order, ...spendOf(order) });
  const { totals } = shareOf(order, destinations);
  for (const book of [order.day, order.month]) addReportRows(figures, 'implied', book, totals);

  const owed = destinations.map(leftToShip);
  for (const line of order.lines.filter(each => each.reserved)) {
    figures.add(`Item ${line.itemId}, reserved`, {
      implied: sumBy(owed, left => unitsOf(left, line.id)),
    });
  }
  await compareMoney(org, order, figures);
}

/**
 * Counts stock, budgets, invoices, payments, emails and reports again from the orders and ledgers,
 * and describes each figure that disagrees. Work that is under way meanwhile shows up too.
 */
export async function findDifferences(org: OrgStore): Promise<string[]> {
  const figures = new Comparison();
  await Promise.all([
    forEachOf(org.orders, order => addOrder(org, order, figures)),
    forEachOf(org.items, item => {
      figures.add(`Item ${item.id}, reserved`, { stored: item.reserved });
      figures.add(`Item ${item.id}, free`, { stored: item.stockOnHand });
      figures.add(`Item ${item.id}, open alerts`, {
        implied: Number(item.active && isLowStock(item)),
      });
    }),
    forEachOf(org.stockEntries, entry =>
      figures.add(`Item ${entry.itemId}, free`, { implied: entry.change }),
    ),
    forEachOf(org.stockAlerts.where('resolved', '==', false), alert =>
      figures.add(`Item ${alert.itemId}, open alerts`, { stored: 1 }),
    ),
    forEachOf(org.departments, ({ id }) =>
      forEachOf(org.spendOf(id), spend =>
        addSpend(figures, 'stored', { ...spend, departmentId: id }),
      ),
    ),
    forEachOf(pagesOf(org), page => {
      if (page.book !== NAMES_BOOK) addReportRows(figures, 'stored', page.book, rowsIn(page));
    }),
    forEachOf(org.jobs.where('status', 'in', ['queued', 'running', 'failed']), job =>
      figures.add(`Unfinished jobs "${job.title}"`, { stored: 1 }),
    ),
    compareNumbering(org, figures),
    compareEmails(org, figures),
  ]);
  return figures.differences().sort();
}
