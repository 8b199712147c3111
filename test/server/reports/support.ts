import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type { DayRange } from '../../../domain/reports/range';
import { usageBooks, usageOf, type Usage } from '../../../domain/reports/usage';
import { transact } from '../../../functions/src/common/work';
import { creditOrder } from '../../../functions/src/invoices/creditOrder';
import { readOrder, recordOnOrder } from '../../../functions/src/orders/orderStore';
import type { Company } from '../../support/company';

/** The report as the app works it out, from only the books that the app would read. */
export async function reportOf(company: Company, range: DayRange) {
  const books = usageBooks(range);
  const pages = (await company.all('reportTotals')).filter(page => books.includes(page.book));
  return usageOf(range, pages);
}

export function summaryOf(usage: Usage, period: 'current' | 'previous' = 'current') {
  const by = mapValues(usage.by, rows =>
    Object.fromEntries(rows.filter(row => row[period].orders).map(row => [row.id, row[period]])),
  );
  return { whole: usage[period], ...by };
}

export async function ordersWithDestinations(company: Company) {
  return Promise.all(
    (await company.all('orders')).map(async order => ({
      ...order,
      destinations: await company.all(`orders/${order.id}/destinations`),
    })),
  );
}

/** A plain recount, which shares no code with the reports and takes its days from Intl. */
export function recount(orders: any[], { from, to }: DayRange, timeZone: string) {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  const counted = orders.filter(({ status, createdAt }) => {
    const day = calendar.format(createdAt);
    const spending = ['approved', 'inProduction', 'shipped', 'delivered'].includes(status);
    return spending && from <= day && day <= to;
  });
  const unitsTo = (to: any) =>
    sum(Object.values(to.quantities)) - sum(Object.values(to.creditedUnits));
  const total = (parts: any[]) => ({
    spend: sumBy(parts, 'spend'),
    orders: new Set(parts.map(part => part.order)).size,
    units: sumBy(parts, 'units'),
  });
  const wholes = counted.map(order => ({
    order,
    id: order.departmentId,
    spend: order.total - order.credited,
    units: sumBy(order.destinations, unitsTo),
  }));
  const places = counted.flatMap(order =>
    order.destinations.map((to: any) => ({
      order,
      id: to.id,
      spend: to.value - to.credited,
      units: unitsTo(to),
    })),
  );
  const lines = counted.flatMap(order =>
    order.lines.map((line: any) => ({
      order,
      id: line.itemId,
      units: line.qty - sumBy(order.destinations, (to: any) => to.creditedUnits[line.id] ?? 0),
    })),
  );
  return {
    whole: total(wholes),
    department: mapValues(groupBy(wholes, 'id'), total),
    location: mapValues(groupBy(places, 'id'), total),
    item: mapValues(groupBy(lines, 'id'), total),
  };
}

/** Takes an approved order into production, and credits all but one unit of its first line. */
export async function creditMostOfALine(company: Company, orderId: string) {
  const { lines, locationId } = await company.advance(orderId, 'inProduction');
  await transact(company.context, company.admin, async work => {
    const order = await readOrder(work, orderId);
    const ref = company.org.destinationsOf(orderId).doc(locationId!);
    const destination = (await work.tx.get(ref)).data()!;
    const quantities = { [lines[0].id]: lines[0].qty - 1 };
    recordOnOrder(work, order, { type: 'order.restClosed', title: 'The rest was closed' });
    creditOrder(work, { order, destination, quantities, reason: 'Out of stock' });
  });
}
