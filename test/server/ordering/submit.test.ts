import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { submitOrderCall } from '../../../domain/orders/contracts';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

describe.concurrent('submitOrder', () => {
  test('prices, reserves and charges an order under the threshold', async () => {
    const company = await inProcessCompany({ settings: { shippingFee: 5_00, taxRate: 5_0000 } });
    const flyer = await company.addItem({
      name: 'Flyer',
      sku: 'F',
      unitPrice: 350,
      stockOnHand: 3_000,
      maxQtyPerOrder: 5_000,
    });
    const { orderId, status } = await company.submit(company.rep, [[flyer, 2_500]]);

    expect(status).toBe('approved');
    expect(await company.order(orderId)).toMatchObject({
      subtotal: 87_50,
      shipping: 5_00,
      tax: 4_63,
      total: 97_13,
    });
    expect(await company.item(flyer)).toMatchObject({ stockOnHand: 500, reserved: 2_500 });
    expect(await company.all('stockEntries')).toMatchObject([
      { kind: 'reserve', change: -2_500, orderId },
    ]);
    expect(await company.budget()).toMatchObject({ spent: 97_13, awaiting: 0 });
  });

  test('an order equal to the threshold waits, holding no stock', async () => {
    const company = await inProcessCompany();
    expect((await company.submit(company.rep, [[company.poster, 10]])).status).toBe(
      'pendingApproval',
    );
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 1_000, reserved: 0 });
    expect(await company.budget()).toMatchObject({ spent: 0, awaiting: 100_00 });
  });

  test('a refusal says why and changes nothing', async () => {
    const company = await inProcessCompany();
    const { rep, poster } = company;
    const hidden = await company.addItem({
      name: 'Board pack',
      sku: 'H',
      visibleToRoles: ['admin'],
    });
    const scarce = await company.addItem({
      name: 'Banner',
      sku: 'B',
      stockOnHand: 3,
      minQty: 2,
      qtyStep: 2,
    });
    const elsewhere = await company.addLocation({
      name: 'South',
      storeCode: '9',
      departmentId: 'south',
    });
    const attempts: [any, object, RegExp][] = [
      [[[hidden, 1]], {}, /^Board pack: No longer available$/],
      [[[scarce, 3]], {}, /steps of 2/],
      [
        [
          [scarce, 2],
          [scarce, 2],
        ],
        {},
        /^Banner: Only 3 in stock$/,
      ],
      [[[poster, 103]], {}, /^Over budget by 30$/],
      [[[poster, 1]], { expectedTotal: 9_00 }, /total changed from \$9.00 to \$10.00/],
      [[[poster, 1]], { locationId: elsewhere.id }, /one of your locations/],
      [[[poster, 1]], { locationId: '../users/x' }, /locationId/],
      [[[poster, 1]], { neededBy: '2020-01-01' }, /today or a later date/],
      [[[poster, 1]], { note: 'x'.repeat(4_001) }, /at most 4,000 characters/],
      [Array(201).fill([poster, 1]), {}, /at most 200 lines/],
      [[], {}, /cart is empty/],
    ];
    for (const [wanted, more, message] of attempts) {
      expect((await refusalOf(company.submit(rep, wanted, more))).message).toMatch(message);
    }
    for (const path of ['orders', 'activity', 'receipts', 'stockEntries', `users/${rep.id}/cart`]) {
      expect(await company.all(path)).toEqual([]);
    }
  });

  test('an order of 200 different items is placed', async () => {
    const company = await inProcessCompany({
      department: { budgetAmount: null, autoApproveUnder: 9_999_00 },
    });
    const items = await Promise.all(
      Array.from({ length: 200 }, (_, n) => company.addItem({ name: `Item ${n}`, sku: `S${n}` })),
    );
    const { orderId } = await company.submit(
      company.rep,
      items.map(item => [item, 1]),
    );
    expect(await company.order(orderId)).toMatchObject({ status: 'approved', total: 2_000_00 });
  });

  test('one cart cannot be ordered twice, nor one request id used for another cart', async () => {
    const company = await inProcessCompany();
    const { rep, poster } = company;
    const input = await company.cartInput(rep, [[poster, 1]]);
    const requestId = randomUUID();
    await company.call(rep, submitOrderCall, input, requestId);

    expect((await refusalOf(company.call(rep, submitOrderCall, input))).code).toBe('stale');
    const other = await company.cartInput(rep, [[poster, 2]]);
    expect(await refusalOf(company.call(rep, submitOrderCall, other, requestId))).toMatchObject({
      code: 'requestReused',
      message: expect.stringContaining('Order 1001: Submitted'),
    });
  });

  test('a token that the live record contradicts is refused at once', async () => {
    const company = await inProcessCompany();
    await company.org.users.doc(company.rep.id).update({ active: false });
    await company.org.users.doc(company.admin.id).update({ role: 'orderer' });
    for (const user of [company.rep, company.admin]) {
      expect((await refusalOf(company.submit(user, [[company.poster, 1]]))).code).toBe('noAccess');
    }
  });

  test('says so when nobody could approve', async () => {
    const company = await inProcessCompany({ department: { approvalChain: [], approvers: [] } });
    expect((await refusalOf(company.submit(company.admin, [[company.poster, 20]]))).code).toBe(
      'noApprover',
    );
  });

  test('an order belongs to the period in which it was submitted, in the organisation’s time', async () => {
    const company = await inProcessCompany();
    company.now = Date.parse('2027-04-01T03:00:00Z');
    const march = await company.submit(company.rep, [[company.poster, 100]]);
    company.now = Date.parse('2027-04-01T05:00:00Z');
    await company.submit(company.rep, [[company.poster, 9]]);
    company.now = null;
    await company.advance(march.orderId, 'approved');

    expect(await company.all('departments/north/spend')).toMatchObject([
      { month: '2027-03', spent: 1_000_00, awaiting: 0 },
      { month: '2027-04', spent: 90_00 },
    ]);
  });
});
