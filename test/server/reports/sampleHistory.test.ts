import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import { ALDER } from '../../../dev/samples/companies';
import { seedHistory } from '../../../dev/samples/seedHistory';
import { monthsOfPeriod } from '../../../domain/budgets/periods';
import { lastDays } from '../../../domain/reports/range';
import { dayOf } from '../../../domain/time/calendar';
import { inProcessCompany } from '../../support/inProcess';
import { ordersWithDestinations, recount, reportOf } from './support';

test('the sample year agrees with reports, budgets and numbering, and sets off nothing', async () => {
  const sample = await inProcessCompany();
  const { rep, poster } = sample;
  await seedHistory({
    company: { ...ALDER, orders: [] },
    sample,
    people: { rep },
    items: [poster],
  });
  expect([...(await sample.all('activity')), ...(await sample.all('lightTurns'))]).toEqual([]);

  const orders = sortBy(await ordersWithDestinations(sample), 'createdAt');
  const year = lastDays(370, dayOf(Date.now(), 'America/New_York'));
  const { whole } = recount(orders, year, 'America/New_York');
  expect((await reportOf(sample, year)).current).toEqual(whole);
  expect((await sample.budget()).spent).toBe(whole.spend);

  const months = await sample.all('departments/north/spend');
  expect(months.length).toBeGreaterThanOrEqual(11);
  for (const { month } of months) {
    const quarter = months.filter(each => monthsOfPeriod(month, 'quarter').includes(each.month));
    expect(sumBy(quarter, 'spent')).toBeLessThan(1_000_00);
  }

  const next = await sample.submit(rep, [[poster, 1]]);
  const numbers = [...orders, next].map(order => Number(order.number));
  expect(numbers).toEqual(numbers.map((_, index) => 1001 + index));
});
