import { describe, expect, it } from 'vitest';
import { byCard, TEST_CARDS } from '../../../dev/payments/testCards';
import { recordSettlementCall } from '../../../domain/invoices/contracts';
import { retryDraftCall } from '../../../domain/orders/contracts';
import { cardSupportCall, saveCostCentreCall } from '../../../domain/payments/contracts';
import { startProductionCall } from '../../../domain/shipments/contracts';
import { transact } from '../../../functions/src/common/work';
import { readOrder, writeOrder } from '../../../functions/src/orders/orderStore';
import { refusalOf } from '../../support/inProcess';
import { payingCompany, type PayingCompany } from './support';

async function declinedDraft(company: PayingCompany, posters: number) {
  const refusal = await refusalOf(
    company.submit(company.rep, [[company.poster, posters]], byCard('decline')),
  );
  expect(refusal).toMatchObject({ code: 'paymentDeclined', message: 'Payment declined' });
  return String(refusal.data.orderId);
}

describe.concurrent('a card order', () => {
  it('is held at submit, even over budget, captured on approval and refunded on cancel', async () => {
    const company = await payingCompany();
    const { orderId, status } = await company.submit(
      company.rep,
      [[company.poster, 150]],
      byCard('lostReply'),
    );
    expect(status).toBe('pendingApproval');
    expect(await company.order(orderId)).toMatchObject({
      paymentRef: expect.stringMatching(/^pay-/),
      cardState: 'held',
    });
    expect(await company.ledger()).toMatchObject([{ held: 1_500_00, captured: 0 }]);

    expect(await company.advance(orderId, 'approved')).toMatchObject({ cardState: 'paid' });
    await company.settle({ times: 2 });
    expect(await company.invoice(orderId)).toMatchObject({ status: 'paid', paid: 1_500_00 });

    expect(await company.advance(orderId, 'cancelled')).toMatchObject({ cardState: 'refunded' });
    await company.settle({ times: 2 });
    expect(await company.all('creditNotes')).toMatchObject([
      { number: 'CN-1001', amount: 1_500_00 },
    ]);
    expect(await company.invoice(orderId)).toMatchObject({ status: 'paid', balance: 0 });
    expect(await company.ledger()).toMatchObject([{ captured: 1_500_00, refunded: 1_500_00 }]);
    expect(await company.budget()).toMatchObject({ spent: 0, awaiting: 0 });
  });

  it.each(['rejected', 'cancelled'] as const)('is voided, not invoiced, when %s', async ending => {
    const company = await payingCompany();
    const { orderId } = await company.submit(
      company.rep,
      [[company.poster, 30]],
      byCard('success'),
    );
    expect(await company.advance(orderId, ending)).toMatchObject({ cardState: 'released' });
    await company.settle();
    expect(await company.ledger()).toMatchObject([{ held: 0, captured: 0 }]);
    expect(await company.all('invoices')).toEqual([]);
  });

  it('captures only a total that was lowered before approval', async () => {
    const company = await payingCompany();
    const { orderId } = await company.submit(
      company.rep,
      [[company.poster, 30]],
      byCard('success'),
    );
    await transact(company.context, null, async work => {
      const order = await readOrder(work, orderId);
      const lines = [{ ...order.lines[0], qty: 20, amount: 200_00 }];
      writeOrder(work, order, { ...order, lines, subtotal: 200_00, total: 200_00 });
    });
    await company.advance(orderId, 'approved');
    await company.settle();
    expect(await company.ledger()).toMatchObject([{ held: 0, captured: 200_00 }]);
    expect(await company.invoice(orderId)).toMatchObject({ amount: 200_00, status: 'paid' });
  });

  it('stays a draft when declined, and is retried by any method at today’s prices', async () => {
    const company = await payingCompany();
    const orderId = await declinedDraft(company, 8);
    expect(await company.order(orderId)).toMatchObject({ status: 'draft', cardState: 'declined' });
    expect(await company.budget()).toMatchObject({ spent: 0, awaiting: 0 });
    const retry = (more: object, user = company.rep) =>
      company.call(user, retryDraftCall, {
        orderId,
        paymentMethod: 'budget',
        expectedTotal: 80_00,
        ...more,
      });

    expect(await refusalOf(retry({}, company.admin))).toMatchObject({ code: 'noAccess' });
    expect(await refusalOf(retry(byCard('decline')))).toMatchObject({ code: 'paymentDeclined' });
    await company.org.items.doc(company.poster.id).update({ unitPrice: 110_000 });
    expect(await refusalOf(retry({}))).toMatchObject({
      code: 'priceChanged',
      data: { total: 88_00 },
    });
    expect(await retry({ expectedTotal: 88_00 })).toMatchObject({ status: 'approved' });
    expect(await refusalOf(retry({ expectedTotal: 88_00 }))).toMatchObject({ code: 'wrongState' });

    await company.settle();
    expect(await company.order(orderId)).toMatchObject({
      paymentMethod: 'budget',
      cardState: null,
    });
    expect(await company.invoice(orderId)).toMatchObject({
      status: 'unpaid',
      lines: [{ amount: 88_00 }],
    });
    expect(await company.all(`orders/${orderId}/destinations`)).toMatchObject([{ value: 88_00 }]);
    expect(await company.budget()).toMatchObject({ spent: 88_00 });
  });

  it('is retried with another card, or discarded', async () => {
    const company = await payingCompany();
    const orderId = await declinedDraft(company, 8);
    await company.call(company.rep, retryDraftCall, {
      orderId,
      expectedTotal: 80_00,
      ...byCard('success'),
    });
    await company.advance(await declinedDraft(company, 3), 'cancelled');
    await company.settle();
    expect(await company.all('invoices')).toMatchObject([{ id: orderId, paid: 80_00 }]);
    await company.expectBooksToMatchLedger();
  });

  it('is not retried without artwork once its item has a template', async () => {
    const company = await payingCompany();
    const orderId = await declinedDraft(company, 8);
    await company.org.items.doc(company.poster.id).update({ templateId: 'poster' });
    const payment = { orderId, paymentMethod: 'budget', expectedTotal: 80_00 } as const;
    expect((await refusalOf(company.call(company.rep, retryDraftCall, payment))).message).toBe(
      'Spring poster has a different design now. Discard this draft and reorder it',
    );
  });

  it('has its hold voided when the stock goes while the card is checked', async () => {
    const company = await payingCompany();
    const gateway = company.context.gateway!;
    const { authorise } = gateway;
    gateway.authorise = async request => {
      await company.org.items.doc(company.poster.id).update({ stockOnHand: 2 });
      return authorise(request);
    };
    const refusal = await refusalOf(
      company.submit(company.rep, [[company.poster, 8]], byCard('success')),
    );
    expect(refusal.code).toBe('outOfStock');
    expect(await company.all('orders')).toMatchObject([{ status: 'draft', cardState: 'released' }]);
    expect(await company.ledger()).toMatchObject([{ held: 0, captured: 0 }]);
  });

  it('keeps its approvals when the hold lapses, and waits for payment before production', async () => {
    const company = await payingCompany();
    const invoice = await company.invoiced(30, byCard('lapsedHold'));
    expect(invoice).toMatchObject({ status: 'unpaid', balance: 300_00 });
    expect(await company.order(invoice.id)).toMatchObject({ status: 'approved', cardState: 'due' });
    expect(
      company.sent.filter(email => email.subject === 'Order 1001 needs payment'),
    ).toMatchObject([{ to: { address: company.rep.email } }]);
    const produce = () => company.call(company.admin, startProductionCall, { orderId: invoice.id });
    expect((await refusalOf(produce())).message).toMatch(/until it is paid/);

    await company.pay(invoice, 'success');
    expect(await produce()).toMatchObject({ status: 'inProduction' });
    await company.expectBooksToMatchLedger();
  });

  it('leaves a refund that the gateway refuses for an admin to record', async () => {
    const company = await payingCompany();
    const { id, issuedDay: day } = await company.invoiced(8, byCard('success'));
    company.context.gateway!.refund = async () => ({ accepted: false });
    await company.advance(id, 'cancelled');
    expect(await company.invoice(id)).toMatchObject({ refundDue: true, balance: -80_00 });
    const invoices = [{ id, expectedBalance: -80_00 }];
    await company.call(company.admin, recordSettlementCall, { invoices, day, reference: '' });
    expect(await company.invoice(id)).toMatchObject({ refundDue: false, refunded: 80_00 });
  });

  it('needs no card for a total of nothing', async () => {
    const company = await payingCompany();
    const sample = await company.addItem({ name: 'Swatch', sku: 'SW-1', unitPrice: 0 });
    const { orderId } = await company.submit(company.rep, [[sample, 1]], byCard('decline'));
    await company.settle();
    expect(await company.invoice(orderId)).toMatchObject({ status: 'paid', amount: 0 });
  });

  it('is refused without a gateway, where it is not allowed, and with a number for a token', async () => {
    const [unconnected, forbidding] = await Promise.all([
      payingCompany({ services: { gateway: undefined } }),
      payingCompany({ settings: { allowedPayments: ['budget'] } }),
    ]);
    const messageIn = async (company: PayingCompany, more = {}) =>
      (
        await refusalOf(
          company.submit(company.rep, [[company.poster, 1]], { ...byCard('success'), ...more }),
        )
      ).message;
    expect(await unconnected.call(unconnected.rep, cardSupportCall, {})).toEqual({
      hasGateway: false,
    });
    expect(await messageIn(unconnected)).toBe('Card payments are not set up');
    expect(await messageIn(forbidding)).toBe('Card is not one of the allowed ways to pay');
    expect(await messageIn(forbidding, { cardToken: TEST_CARDS.success })).toMatch(
      /not a card token/,
    );
    const unpaid = await forbidding.invoiced(1);
    expect((await refusalOf(forbidding.pay(unpaid, 'success'))).message).toMatch(/allowed ways/);
    expect(await forbidding.ledger()).toEqual([]);
  });
});

it('a cost centre order names an active one, keeps its name and is budget-checked', async () => {
  const company = await payingCompany();
  const fields = { target: null, code: '4100', name: 'Retail', active: true };
  const save = (more = {}) =>
    company.call(company.admin, saveCostCentreCall, { ...fields, ...more });
  const { id } = await save();
  expect((await refusalOf(save())).fields).toHaveProperty('code');
  const submit = (posters: number, costCentreId: string | null) =>
    company.submit(company.rep, [[company.poster, posters]], {
      paymentMethod: 'costCentre',
      costCentreId,
    });

  expect((await refusalOf(submit(1, null))).message).toBe('Choose a cost centre');
  expect((await refusalOf(submit(103, id))).message).toBe('Over budget by 30');
  const { orderId } = await submit(1, id);
  await save({ target: { id, version: 1 }, name: 'Closed', active: false });
  expect((await refusalOf(submit(1, id))).message).toBe('Choose a cost centre');
  await company.settle();
  expect((await company.invoice(orderId)).costCentre).toEqual({ id, code: '4100', name: 'Retail' });
});
