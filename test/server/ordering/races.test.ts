import { randomUUID } from 'node:crypto';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { decideApprovalCall } from '../../../domain/approvals/contracts';
import { Refusal } from '../../../domain/calls/refusal';
import { cancelOrderCall, submitOrderCall } from '../../../domain/orders/contracts';
import { definiteAnswer, inProcessCompany } from '../../support/inProcess';

const outcomeOf = answer => (answer instanceof Refusal ? answer.code : answer.status);

function untilAnswered(company, user, contract, input, requestId = randomUUID()) {
  return definiteAnswer(() => company.call(user, contract, input, requestId));
}

async function fiftyAtOnce(company, item) {
  const inputs = await Promise.all(times(50, () => company.cartInput(company.rep, [[item, 5]])));
  const answers = await Promise.all(
    inputs.map(input => untilAnswered(company, company.rep, submitOrderCall, input)),
  );
  const numbers = new Set((await company.all('orders')).map(order => order.number));
  return { ...countBy(answers, outcomeOf), distinctNumbers: numbers.size };
}

// Each collision costs seconds in the emulator.
describe.concurrent('at the same moment', { timeout: 180_000 }, () => {
  test('with stock for 20 of 50 orders, exactly 20 are approved', async () => {
    const company = await inProcessCompany({ department: { budgetAmount: null } });
    const item = await company.addItem({ name: 'Banner', sku: 'B', stockOnHand: 100 });
    expect(await fiftyAtOnce(company, item)).toEqual({
      approved: 20,
      outOfStock: 30,
      distinctNumbers: 20,
    });
    expect(await company.item(item)).toMatchObject({ stockOnHand: 0, reserved: 100 });
  });

  test('with budget for 20 of 50 orders, exactly 20 are approved', async () => {
    const company = await inProcessCompany();
    expect(await fiftyAtOnce(company, company.poster)).toEqual({
      approved: 20,
      overBudget: 30,
      distinctNumbers: 20,
    });
    expect(await company.budget()).toMatchObject({ spent: 1_000_00, remaining: 0 });
  });

  test('one request sent ten times makes one order', async () => {
    const company = await inProcessCompany();
    const input = await company.cartInput(company.rep, [[company.poster, 5]]);
    const requestId = randomUUID();
    const answers = await Promise.all(
      times(10, () => untilAnswered(company, company.rep, submitOrderCall, input, requestId)),
    );
    const orders = await company.all('orders');
    expect(orders).toHaveLength(1);
    expect(answers).toMatchObject(times(10, () => ({ orderId: orders[0].id, status: 'approved' })));
    expect((await company.item(company.poster)).reserved).toBe(5);
  });

  test.each([0, 1, 2])('Approve racing Cancel leaves stock and budget right (%i)', async () => {
    const company = await inProcessCompany();
    const { orderId } = await company.submit(company.rep, [[company.poster, 30]]);
    const decision = { orderId, decision: 'approve', comment: '' } as const;
    await company.call(company.manager, decideApprovalCall, { ...decision, step: 0 });

    const [approval, cancellation] = await Promise.all([
      untilAnswered(company, company.brand, decideApprovalCall, { ...decision, step: 1 }),
      untilAnswered(company, company.rep, cancelOrderCall, { orderId, reason: '' }),
    ]);
    expect(['approved', 'wrongState']).toContain(outcomeOf(approval));
    expect([outcomeOf(cancellation), (await company.order(orderId)).status]).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect(await company.item(company.poster)).toMatchObject({ stockOnHand: 1_000, reserved: 0 });
    expect(await company.budget()).toMatchObject({ spent: 0, awaiting: 0 });
  });
});
