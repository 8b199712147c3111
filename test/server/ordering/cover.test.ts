import { describe, expect, test } from 'vitest';
import { testToken } from '../../../dev/payments/testCards';
import { decideApprovalCall } from '../../../domain/approvals/contracts';
import { delegateCall } from '../../../domain/approvals/delegation';
import { reassignStepCall, remindApproverCall } from '../../../domain/approvals/overdue';
import { answerTopUpCall, requestTopUpCall } from '../../../domain/budgets/topUpRequest';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { payingCompany } from '../payments/support';

const approve = (company, user, orderId, step, more = {}) =>
  company.call(user, decideApprovalCall, {
    orderId,
    step,
    decision: 'approve',
    comment: '',
    ...more,
  });
const away = (company, approver, deputy) =>
  company.call(approver, delegateCall, {
    delegateId: deputy.id,
    from: '2027-03-10',
    to: '2027-03-11',
  });

describe.concurrent('approval cover', () => {
  test('covers an order that was already waiting, on the organisation’s days alone', async () => {
    const company = await inProcessCompany();
    const grace = await company.addPerson('grace', 'Grace Cover', 'approver');
    company.now = Date.parse('2027-03-10T04:59:00Z');
    const { orderId } = await company.submit(company.rep, [[company.poster, 30]]);
    await away(company, company.manager, grace);

    expect((await refusalOf(approve(company, grace, orderId, 0))).code).toBe('noAccess');
    company.now = Date.parse('2027-03-12T05:00:00Z');
    expect((await refusalOf(approve(company, grace, orderId, 0))).code).toBe('noAccess');
    company.now -= 1;
    await approve(company, grace, orderId, 0);
    expect(await company.all('approvalActions')).toMatchObject([
      { approverId: grace.id, onBehalfOfId: company.manager.id },
    ]);
  });

  test('tells a delegate nothing once they are demoted', async () => {
    const company = await inProcessCompany();
    const grace = await company.addPerson('grace', 'Grace Cover', 'approver');
    company.now = Date.parse('2027-03-10T15:00:00Z');
    await away(company, company.manager, grace);
    await company.org.users.doc(grace.id).update({ role: 'orderer' });
    await company.submit(company.rep, [[company.poster, 30]]);
    await company.settle();
    expect(company.sent.map(email => email.to.name)).toEqual(['Daniel Manager']);
  });

  test('never lets anyone decide their own order or two steps, by delegation or reassignment', async () => {
    const company = await inProcessCompany();
    const { manager, brand, admin, poster } = company;
    company.now = Date.parse('2027-03-10T15:00:00Z');
    await away(company, brand, manager);
    const own = await company.submit(manager, [[poster, 30]]);
    const reps = await company.submit(company.rep, [[poster, 30]]);
    await approve(company, manager, reps.orderId, 0);

    for (const { orderId } of [own, reps]) {
      expect((await refusalOf(approve(company, manager, orderId, 1))).code).toBe('noAccess');
      const reassigned = company.call(admin, reassignStepCall, {
        orderId,
        step: 1,
        approverId: manager.id,
      });
      expect((await refusalOf(reassigned)).message).toMatch(
        /placed this order or decided one of its steps/,
      );
    }
  });

  test('allows one reminder a day', async () => {
    const company = await inProcessCompany();
    company.now = Date.parse('2027-03-10T15:00:00Z');
    const { orderId } = await company.submit(company.rep, [[company.poster, 30]]);
    const remind = (user = company.rep) => company.call(user, remindApproverCall, { orderId });
    expect((await refusalOf(remind(company.brand))).code).toBe('noAccess');
    await remind();
    company.now = Date.parse('2027-03-11T04:59:00Z');
    expect((await refusalOf(remind())).message).toBe('You can send one reminder a day');
    company.now = Date.parse('2027-03-11T05:00:00Z');
    await remind();
    await company.settle({ times: 2 });
    expect(company.sent.map(email => email.to.name)).toEqual(Array(3).fill('Daniel Manager'));
  });

  test('lower quantities obey the limits, and stock, budget, invoice and capture follow', async () => {
    const company = await payingCompany({ settings: { shippingFee: 10_00, taxRate: 10_0000 } });
    const flyer = await company.addItem({
      name: 'Flyer',
      sku: 'F',
      unitPrice: 10_000,
      minQty: 50,
      qtyStep: 50,
    });
    const card = { paymentMethod: 'card', cardToken: testToken('success') };
    const { orderId } = await company.submit(
      company.rep,
      [
        [flyer, 200],
        [company.poster, 10],
      ],
      card,
    );
    const [flyers, posters] = (await company.order(orderId)).lines.map(line => line.id);
    const lower = (quantities, comment = 'Enough for now') =>
      approve(company, company.manager, orderId, 0, { quantities, comment });

    expect((await refusalOf(lower({ [flyers]: 250 }))).message).toMatch(/At most the 200/);
    expect((await refusalOf(lower({ [flyers]: 70 }))).message).toMatch(/steps of 50/);
    expect((await refusalOf(lower({ [flyers]: 0, [posters]: 0 }))).message).toMatch(
      /Reject the order/,
    );
    expect((await refusalOf(lower({ [flyers]: 100 }, ''))).fields).toHaveProperty('comment');

    await lower({ [flyers]: 100, [posters]: 0 });
    expect(await company.budget()).toMatchObject({ awaiting: 121_00 });
    await company.advance(orderId, 'approved');
    await company.settle();
    expect(await company.budget()).toMatchObject({ spent: 121_00, awaiting: 0 });
    expect(await company.all('stockEntries')).toMatchObject([{ itemId: flyer.id, qty: 100 }]);
    expect((await company.all(`orders/${orderId}/destinations`))[0].quantities).toEqual({
      [flyers]: 100,
    });
    expect(await company.ledger()).toMatchObject([{ held: 0, captured: 121_00 }]);
    expect(await company.invoice(orderId)).toMatchObject({ amount: 121_00, status: 'paid' });
  });

  test('a top-up is asked for once at a time, and a refusal needs a reason and adds nothing', async () => {
    const company = await inProcessCompany();
    const ask = () =>
      company.call(company.rep, requestTopUpCall, { amount: 30_00, reason: 'Opening' });
    const { id } = await ask();
    const answer = (granted, comment) =>
      company.call(company.admin, answerTopUpCall, { topUpRequestId: id, granted, comment });
    expect((await refusalOf(ask())).code).toBe('wrongState');
    expect((await refusalOf(answer(0, ''))).fields).toHaveProperty('comment');
    await answer(0, 'Wait for April');
    expect((await refusalOf(answer(30_00, ''))).message).toBe('Helen Admin has already answered');

    await company.settle();
    expect((await company.budget()).limit).toBe(1_000_00);
    expect(company.sent.find(email => email.to.name === 'Maya Rep')?.text).toContain(
      'declined your request for $30.00. Wait for April',
    );
  });
});
