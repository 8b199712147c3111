import { expect, test } from 'vitest';
import { saveItemCall } from '../../../domain/catalog/contracts';
import { editTargetOf } from '../../../domain/records';
import type { AdjustmentKind } from '../../../domain/stock/adjustment';
import { adjustStockCall } from '../../../domain/stock/contracts';
import { shelfCount } from '../../../domain/stock/stockLevel';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

async function setUp() {
  const company = await inProcessCompany();
  async function adjust(kind: AdjustmentKind, qty: number, more = {}) {
    const item = await company.item(company.poster);
    const input = { itemId: item.id, kind, qty, reason: 'Stocktake', shelfSeen: shelfCount(item) };
    return company.call(company.admin, adjustStockCall, { ...input, ...more });
  }
  async function openAlerts() {
    await company.settle();
    return (await company.all('stockAlerts')).filter(alert => !alert.resolved);
  }
  return { company, adjust, openAlerts };
}

test.concurrent(
  'a count below what is reserved is a shortfall, which receipts fill first',
  async () => {
    const { company, adjust } = await setUp();
    await company.submit(company.rep, [[company.poster, 8]]);
    expect(await adjust('count', 5)).toEqual({ stockOnHand: 0, reserved: 8, shortfall: 3 });
    expect(await adjust('receive', 10)).toEqual({ stockOnHand: 7, reserved: 8, shortfall: 0 });
    expect(await adjust('writeOff', 2)).toEqual({ stockOnHand: 5, reserved: 8, shortfall: 0 });

    expect(
      (await company.all('activity')).find(each => each.title === 'Wrote off 2'),
    ).toMatchObject({
      actorName: 'Helen Admin',
      detail: 'Stocktake',
      changes: [
        { field: 'On the shelf', from: '15', to: '13' },
        { field: 'Free to order', from: '7', to: '5' },
      ],
    });
  },
);

test.concurrent('an adjustment that cannot be right changes nothing', async () => {
  const { company, adjust } = await setUp();
  const banner = await company.addItem({ name: 'Banner', sku: 'BA-1', stocked: false });
  const refused = (...args: Parameters<typeof adjust>) => refusalOf(adjust(...args));

  expect((await refused('writeOff', 1_001)).fields).toEqual({ qty: 'The shelf holds only 1,000' });
  expect((await refused('receive', 0)).fields).toEqual({ qty: 'Enter at least 1' });
  expect((await refused('receive', 10_000_000)).message).toContain('at most 10,000,000');
  expect((await refused('receive', 1, { reason: ' ' })).fields).toEqual({
    reason: 'Give a reason',
  });
  expect((await refused('count', 900, { shelfSeen: 950 })).code).toBe('stale');
  expect((await refused('receive', 1, { itemId: banner.id })).code).toBe('wrongState');
  expect(await company.all('stockEntries')).toEqual([]);
});

test.concurrent('a raised reorder point opens an alert, and a receipt resolves it', async () => {
  const { company, adjust, openAlerts } = await setUp();
  const { admin, poster } = company;
  const edit = { ...poster, target: editTargetOf(poster), reorderPoint: 1_000 };
  await company.call(admin, saveItemCall, edit);
  expect(await openAlerts()).toMatchObject([{ itemId: poster.id }]);
  expect(company.sent.map(email => email.text)).toEqual([
    expect.stringContaining(`/admin/stock/${poster.id}`),
  ]);
  await adjust('receive', 1);
  expect(await openAlerts()).toEqual([]);
});
