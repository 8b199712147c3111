import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import type { OrderStatus } from '../../../domain/orders/status';
import { previousRange, unitAround, type DayRange } from '../../../domain/reports/range';
import { addDays, dayOf } from '../../../domain/time/calendar';
import { MINUTE } from '../../../domain/time/durations';
import { readBudgetUse } from '../../../functions/src/budgets/monthSpend';
import { transact } from '../../../functions/src/common/work';
import { followOrder } from '../../../functions/src/reports/countOrders';
import type { Company } from '../../support/company';
import { inProcessCompany } from '../../support/inProcess';
import { ordersWithDestinations, recount, reportOf, creditMostOfALine, summaryOf } from './support';

/** Month, quarter and year ends, a leap day, and the zones' clock changes. */
const EDGES = [
  '2027-10-01',
  '2027-10-03',
  '2027-10-31',
  '2027-11-01',
  '2027-11-07',
  '2028-01-01',
  '2028-03-01',
  '2028-03-12',
  '2028-04-02',
];
const ZONES = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'America/Santiago'];
const FATES: (OrderStatus | 'credited')[][] = [
  [],
  ['rejected'],
  ['cancelled'],
  ['approved'],
  ['approved', 'cancelled'],
  ['approved', 'delivered'],
  ['approved', 'credited'],
];

const placings = fc.record({
  edge: fc.constantFrom(...EDGES),
  halfHours: fc.integer({ min: -30, max: 30 }),
  who: fc.nat(2),
  lines: fc.array(fc.tuple(fc.nat(2), fc.integer({ min: 2, max: 25 })), {
    minLength: 1,
    maxLength: 3,
  }),
  fate: fc.constantFrom(...FATES),
  /** Which events so far, counted from the newest, arrive after each step. */
  arrivals: fc.array(fc.nat(5), { maxLength: 2 }),
});
const ranges = fc
  .tuple(fc.constantFrom(...EDGES), fc.integer({ min: -25, max: 2 }), fc.nat(220))
  .map(([edge, start, length]) => ({
    from: addDays(edge, start),
    to: addDays(edge, start + length),
  }));
const histories = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  orders: fc.array(placings, { minLength: 8, maxLength: 10 }),
  asked: fc.array(ranges, { minLength: 8, maxLength: 8 }),
});
type History = typeof histories extends fc.Arbitrary<infer T> ? T : never;

async function live({ timeZone, orders }: History) {
  const company = await inProcessCompany({
    settings: { timeZone, shippingFee: 4_99, taxRate: 8_8750 },
    department: { budgetAmount: null, autoApproveUnder: 0 },
  });
  const south = await company.addDepartment({ id: 'south', name: 'South', budgetPeriod: 'month' });
  await company.addLocation({ id: 'constructor', name: 'Old Town', storeCode: '0118' });
  const people = [
    company.rep,
    await company.addPerson('tom', 'Tom', 'orderer', { locationId: 'constructor' }),
    await company.addPerson('ana', 'Ana', 'orderer', { departmentId: 'south' }),
  ];
  const items = [
    company.poster,
    await company.addItem({ name: 'Flyer', sku: 'FL-1', unitPrice: 350 }),
    await company.addItem({ name: 'Free sticker', sku: 'ST-1', unitPrice: 0 }),
  ];

  const events = new Map<string, any>();
  const arrived = new Set<string>();
  const newestFirst = async () => {
    for (const event of await company.all('activity')) events.set(event.id, event);
    return [...events.values()].reverse();
  };
  for (const { edge, halfHours, who, lines, fate, arrivals } of orders) {
    company.now = Date.parse(edge) + halfHours * 30 * MINUTE;
    const { orderId } = await company.submit(
      people[who],
      lines.map(([at, qty]) => [items[at], qty]),
    );
    for (const step of fate) {
      company.now += 900 * MINUTE;
      if (step === 'credited') await creditMostOfALine(company, orderId);
      else await company.advance(orderId, step);
      const soFar = await newestFirst();
      for (const event of arrivals.map(back => soFar[back % soFar.length])) {
        arrived.add(event.id);
        await followOrder(company.context, event);
      }
    }
  }
  const late = (await newestFirst()).filter(event => !arrived.has(event.id));
  await Promise.all(late.map(event => followOrder(company.context, event)));
  return { company, departments: [company.department, south] };
}

async function expectRecount(company: Company, orders: any[], range: DayRange, timeZone: string) {
  const usage = await reportOf(company, range);
  for (const [period, days] of [
    ['current', range],
    ['previous', previousRange(range)],
  ] as const) {
    const { item, ...summary } = summaryOf(usage, period);
    const counts = mapValues(item, figures => ({ ...figures, spend: undefined }));
    expect({ ...summary, item: counts }).toEqual(recount(orders, days, timeZone));
    expect(sumBy(Object.values(item), 'spend')).toBe(summary.whole.spend);
  }
  for (const span of usage.overTime) {
    expect(span.current).toEqual(recount(orders, span.range, timeZone).whole);
  }
}

test.concurrent.each(fc.sample(histories, 6))(
  'history %#, in $timeZone: reports equal a recount of the orders, and the budget',
  async history => {
    const { company, departments } = await live(history);
    const orders = await ordersWithDestinations(company);
    const days = orders.map(order => dayOf(order.createdAt, history.timeZone));
    const everything = { from: '2027-09-01', to: '2028-04-30' };
    for (const range of [
      everything,
      ...history.asked,
      ...days.map(day => unitAround(day, 'day')),
    ]) {
      await expectRecount(company, orders, range, history.timeZone);
    }

    for (const { day, month, departmentId } of orders) {
      const department = departments.find(({ id }) => id === departmentId)!;
      const budget = await transact(company.context, null, work =>
        readBudgetUse(work, department, month),
      );
      const usage = await reportOf(company, unitAround(day, department.budgetPeriod));
      expect(summaryOf(usage).department[departmentId]?.spend ?? 0).toBe(budget.spent);
    }
  },
);
