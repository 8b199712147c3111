import { describe, expect, test } from 'vitest';
import { decideApprovalCall } from '../../../domain/approvals/contracts';
import { cancelOrderCall } from '../../../domain/orders/contracts';
import {
  addShipmentCall,
  markDeliveredCall,
  startProductionCall,
} from '../../../domain/shipments/contracts';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

async function withOrder(qty: number) {
  const company = await inProcessCompany();
  const { orderId } = await company.submit(company.rep, [[company.poster, qty]]);
  return {
    company,
    orderId,
    approve: (user, step) =>
      company.call(user, decideApprovalCall, { orderId, step, decision: 'approve', comment: '' }),
    cancel: user => company.call(user, cancelOrderCall, { orderId, reason: '' }),
    ship: quantities =>
      company.call(company.admin, addShipmentCall, {
        orderId,
        locationId: 'harbour',
        carrier: 'UPS',
        trackingNumber: '1Z',
        quantities,
      }),
  };
}

describe.concurrent('approval', () => {
  test('only the holder decides, and only the step that they name', async () => {
    const { company, approve } = await withOrder(30);
    expect((await refusalOf(approve(company.brand, 0))).message).toMatch(
      /waiting for someone else/,
    );
    expect((await refusalOf(approve(company.admin, 0))).message).toMatch(
      /waiting for someone else/,
    );
    expect((await refusalOf(approve(company.rep, 0))).code).toBe('noAccess');

    expect((await approve(company.manager, 0)).status).toBe('pendingApproval');
    expect((await refusalOf(approve(company.brand, 0))).code).toBe('stale');
    expect((await approve(company.brand, 1)).status).toBe('approved');
    expect(await company.all('approvalActions')).toMatchObject([
      { step: 0, approverId: company.manager.id, decision: 'approve' },
      { step: 1, approverId: company.brand.id, decision: 'approve' },
    ]);
  });

  test('the last approval checks budget and stock again, and works once they allow it', async () => {
    const { company, approve, orderId } = await withOrder(95);
    await approve(company.manager, 0);
    const small = await company.submit(company.rep, [[company.poster, 8]]);
    expect((await refusalOf(approve(company.brand, 1))).message).toBe('Over budget by 30');

    await company.advance(small.orderId, 'cancelled');
    await company.org.items.doc(company.poster.id).update({ stockOnHand: 94, unitPrice: 999_999 });
    expect((await refusalOf(approve(company.brand, 1))).message).toBe(
      'Spring poster: Only 94 in stock',
    );

    await company.org.items.doc(company.poster.id).update({ stockOnHand: 95 });
    await approve(company.brand, 1);
    expect(await company.order(orderId)).toMatchObject({ status: 'approved', total: 950_00 });
  });
});

describe.concurrent('cancelling', () => {
  test.each([
    ['an approved order gives its stock and budget back', 8],
    ['a pending order releases nothing, because it reserved nothing', 30],
  ])('%s', async (_, qty) => {
    const { company, cancel } = await withOrder(qty);
    expect((await refusalOf(cancel(company.manager))).code).toBe('noAccess');
    await cancel(company.rep);
    expect((await refusalOf(cancel(company.admin))).code).toBe('wrongState');
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 1_000, reserved: 0 });
    expect(await company.budget()).toMatchObject({ spent: 0, awaiting: 0 });
  });

  test('another organisation’s admin finds no such order', async () => {
    const [{ cancel }, rival] = await Promise.all([withOrder(1), inProcessCompany()]);
    expect((await refusalOf(cancel(rival.admin))).code).toBe('notFound');
  });
});

test('an order ships after production, and is delivered when all of it has arrived', async () => {
  const { company, orderId, ship, cancel } = await withOrder(8);
  const deliver = ({ shipmentId }) =>
    company.call(company.admin, markDeliveredCall, { shipmentId });
  const [line] = (await company.order(orderId)).lines;

  expect((await refusalOf(ship(null))).message).toBe(
    'Start production on order 1001 before shipping it',
  );
  await company.call(company.admin, startProductionCall, { orderId });
  expect((await refusalOf(cancel(company.rep))).message).toBe(
    'Order 1001 is in production, so it cannot be cancelled',
  );

  const first = await ship({ [line.id]: 3 });
  expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 992, reserved: 5 });
  expect((await deliver(first)).status).toBe('shipped');
  expect((await refusalOf(deliver(first))).code).toBe('wrongState');
  expect((await refusalOf(ship({ [line.id]: 6 }))).message).toBe('Only 5 left to ship');

  expect((await deliver(await ship(null))).status).toBe('delivered');
  expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 992, reserved: 0 });
  expect((await company.budget()).spent).toBe(80_00);
});
