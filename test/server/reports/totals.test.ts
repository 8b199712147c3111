import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { expect, test, vi } from 'vitest';
import { countDocuments } from '../../../bench/countDocuments';
import { unitAround } from '../../../domain/reports/range';
import { rowKey, type NameRow, type TotalRow } from '../../../domain/reports/totals';
import { PAGE_BYTES, pagesOf } from '../../../functions/src/reports/books';
import { countOrders, followOrder } from '../../../functions/src/reports/countOrders';
import { commitWithoutLocks } from '../../../functions/src/reports/optimistic';
import { addToBooks, sharesOf } from '../../../functions/src/reports/postShares';
import { rebuildTotals } from '../../../functions/src/reports/rebuildTotals';
import { inProcessCompany, QUIET_PROJECT } from '../../support/inProcess';
import { reportOf, creditMostOfALine, summaryOf } from './support';

const DAY = '2027-03-10';
const MARCH = unitAround(DAY, 'month');

async function companyInMarch() {
  const company = await inProcessCompany({ department: { budgetAmount: null } });
  company.now = Date.parse(`${DAY}T15:00Z`);
  const place = async (qty: number) =>
    (await company.submit(company.rep, [[company.poster, qty]])).orderId;
  return { company, place, figures: async () => (await reportOf(company, MARCH)).current };
}

test('an order counts once approved, once only, less its credits, and not when cancelled', async () => {
  const { company, place, figures } = await companyInMarch();
  const [small, large] = [await place(8), await place(30)];
  await company.settle({ times: 2 });
  expect(await figures()).toEqual({ spend: 80_00, orders: 1, units: 8 });

  await company.advance(large, 'approved');
  await company.settle({ times: 2 });
  expect(await figures()).toEqual({ spend: 380_00, orders: 2, units: 38 });

  await company.advance(small, 'cancelled');
  await creditMostOfALine(company, large);
  await company.settle({ times: 2 });
  expect(await figures()).toEqual({ spend: 10_00, orders: 1, units: 1 });

  const produced = (await company.all('activity')).find(
    ({ type }) => type === 'order.inProduction',
  );
  const cost = await countDocuments(() => followOrder(company.context, produced));
  expect(cost).toEqual({ reads: 2, writes: 0 });
});

test('an order cancelled while it is being posted is not held up, and does not stay counted', async () => {
  const { company, place, figures } = await companyInMarch();
  const orderId = await place(5);
  const destinations = company.org.destinationsOf(orderId);
  const get = async () => {
    await company.advance(orderId, 'cancelled');
    return destinations.get();
  };
  vi.spyOn(company.org, 'destinationsOf').mockReturnValueOnce({ get } as any);
  await countOrders(company.org, [orderId]);
  expect((await company.order(orderId)).status).toBe('cancelled');
  expect(await figures()).toEqual({ spend: 0, orders: 0, units: 0 });
});

test('instances that race each other and a rebuild count every order once', async () => {
  const { company, place, figures } = await companyInMarch();
  const ids = [await place(1), await place(2), await place(3), await place(4)];
  await countOrders(company.org, ids.slice(0, 1));
  vi.resetModules();
  const another = await import('../../../functions/src/reports/countOrders');
  await Promise.all([
    ...ids.map(id => countOrders(company.org, [id])),
    ...ids.toReversed().map(id => another.countOrders(company.org, [id])),
    rebuildTotals(company.org),
  ]);
  expect(await figures()).toEqual({ spend: 100_00, orders: 4, units: 10 });
});

test('each destination of one order gets its own share', async () => {
  const { company, place } = await companyInMarch();
  const orderId = await place(9);
  const [whole] = await company.all(`orders/${orderId}/destinations`);
  const [line] = Object.keys(whole.quantities);
  const destinations = company.org.destinationsOf(orderId);
  await destinations.doc('harbour').update({ quantities: { [line]: 3 }, value: 30_00 });
  await destinations.doc('mill').set({
    ...whole,
    id: 'mill',
    quantities: { [line]: 6 },
    creditedUnits: { [line]: 2 },
    value: 60_00,
    credited: 20_00,
  });
  await company.org.orders.doc(orderId).update({ locationId: null, credited: 20_00 });
  await rebuildTotals(company.org);
  expect(summaryOf(await reportOf(company, MARCH))).toMatchObject({
    whole: { spend: 70_00, orders: 1, units: 7 },
    location: {
      harbour: { spend: 30_00, orders: 1, units: 3 },
      mill: { spend: 40_00, orders: 1, units: 4 },
    },
  });
});

test('20,000 items and 5,000 locations fit in small pages, of which an order touches few', async () => {
  const { company, place } = await companyInMarch();
  const keys = times(25_000, at => rowKey(at < 20_000 ? 'item' : 'location', randomUUID()));
  for (const some of chunk(keys.sort(), 5_000)) {
    const totals = some.map((key): TotalRow => [key, 1_234_567, 12, 34_500]);
    const names = some.map((key): NameRow => [key, '春のポスター'.repeat(5), 0]);
    await commitWithoutLocks(company.org, batch =>
      addToBooks(batch, company.org, [{ day: DAY, totals, names }]),
    );
  }
  const orderId = await place(5);
  const cost = await countDocuments(() => countOrders(company.org, [orderId]));
  expect(cost.reads).toBeLessThanOrEqual(14);
  expect(cost.writes).toBeLessThanOrEqual(10);

  const sizes = (await company.all('reportTotals')).map(page => Buffer.byteLength(page.rowsJson));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(PAGE_BYTES);
  const { item, location } = (await reportOf(company, MARCH)).by;
  expect([item.length, location.length]).toEqual([20_001, 5_001]);
  expect(sumBy(item, row => row.current.spend)).toBe(20_000 * 1_234_567 + 50_00);
  expect([...item, ...location].filter(row => row.name === '')).toEqual([]);
});

test('the operator’s command repairs wrong, stray and missing totals', async () => {
  const { company, place } = await companyInMarch();
  const ids = [await place(2), await place(3)];
  await countOrders(company.org, ids);
  const spring = { from: '2027-03-09', to: '2027-04-05' };
  const right = await reportOf(company, spring);

  const pages = pagesOf(company.org);
  await pages.doc('names').delete();
  await pages.doc(DAY).update({ rowsJson: 'not JSON' });
  await pages.doc('2027-03_stray').set({ book: '2027-03', rowsJson: '[["item:gone",5,1,1]]' });
  await pages.doc('2027-04-02').set({ book: '2027-04-02', rowsJson: '[["day:2027-04-02",5,1,1]]' });
  await sharesOf(company.org).doc(ids[0]).delete();
  await sharesOf(company.org)
    .doc(ids[1])
    .update({ rowsJson: `[["day:${DAY}",7,7,7]]` });

  const env = { ...process.env, GCLOUD_PROJECT: QUIET_PROJECT };
  const rebuild = (id: string) =>
    promisify(execFile)('npm', ['run', '-s', 'reports:rebuild', '--', id], { env });
  const [done, refused] = await Promise.all([
    rebuild(company.id),
    rebuild('nobody').catch(error => error),
  ]);
  expect(done.stdout).toBe('Rebuilt the reports of Fernhill Stores from 2 orders.\n');
  expect(refused).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('That organisation does not exist'),
  });
  expect(await reportOf(company, spring)).toEqual(right);
});
