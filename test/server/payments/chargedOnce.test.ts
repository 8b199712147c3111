import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { expect, it } from 'vitest';
import { byCard } from '../../../dev/payments/testCards';
import { Refusal } from '../../../domain/calls/refusal';
import { submitOrderCall } from '../../../domain/orders/contracts';
import { payInvoiceCall } from '../../../domain/payments/contracts';
import { issueInvoice } from '../../../functions/src/invoices/issue';
import { definiteAnswer } from '../../support/inProcess';
import { paymentOf, payingCompany, type PayingCompany } from './support';

const TRIALS = 40;

/** Copies of one approved order, all invoiced at the same moment. */
async function unpaidInvoices(company: PayingCompany, count: number) {
  const { orderId } = await company.submit(company.rep, [[company.poster, 8]]);
  const order = await company.order(orderId);
  const copies = range(count).map(at => ({ ...order, id: `copy${at}`, number: String(2001 + at) }));
  await Promise.all(copies.map(copy => company.org.orders.doc(copy.id).set(copy)));
  await Promise.all(copies.map(copy => definiteAnswer(() => issueInvoice(company.context, copy))));
  return company.all('invoices');
}

async function expectOneChargeEach(
  company: PayingCompany,
  amount: { held: number; captured: number },
) {
  const ledger = await company.ledger();
  expect(ledger).toMatchObject(range(TRIALS).map(() => amount));
  expect(new Set(ledger.map(entry => entry.description)).size).toBe(TRIALS);
}

it.concurrent(
  'invoices issued at once get consecutive numbers, and a payment sent twice charges once',
  async () => {
    const company = await payingCompany();
    const invoices = await unpaidInvoices(company, TRIALS);
    expect(invoices.map(({ number }) => number).sort()).toEqual(
      range(TRIALS).map(at => `INV-${1001 + at}`),
    );

    await Promise.all(
      invoices.map(async invoice => {
        const [input, requestId] = [paymentOf(invoice, 'success'), randomUUID()];
        const send = () =>
          definiteAnswer(() => company.call(company.rep, payInvoiceCall, input, requestId));
        expect(await Promise.all([send(), send()])).toEqual([{ paid: 80_00 }, { paid: 80_00 }]);
      }),
    );
    await expectOneChargeEach(company, { held: 0, captured: 80_00 });
    await company.expectBooksToMatchLedger();
  },
);

it.concurrent('an invoice paid from two devices at once is charged once', async () => {
  const company = await payingCompany();
  await Promise.all(
    (await unpaidInvoices(company, TRIALS)).map(async invoice => {
      const answers = await Promise.all(
        [company.rep, company.admin].map(payer => {
          const [input, requestId] = [paymentOf(invoice, 'success'), randomUUID()];
          return definiteAnswer(() => company.call(payer, payInvoiceCall, input, requestId));
        }),
      );
      expect(answers.filter(answer => answer instanceof Refusal)).toMatchObject([
        { code: 'wrongState' },
      ]);
    }),
  );
  await expectOneChargeEach(company, { held: 0, captured: 80_00 });
  await company.expectBooksToMatchLedger();
});

it.concurrent('a card order sent twice at once is one order with one hold', async () => {
  const company = await payingCompany();
  await Promise.all(
    range(TRIALS).map(async () => {
      const input = await company.cartInput(company.rep, [[company.poster, 30]], byCard('success'));
      const requestId = randomUUID();
      // Orders of one department queue for its budget, which is slow in the emulator.
      const department = await company.addDepartment({ name: requestId }, [company.manager]);
      const rep = { ...company.rep, id: requestId, departmentId: department.id };
      await company.org.users.doc(rep.id).set(rep);
      const send = () => definiteAnswer(() => company.call(rep, submitOrderCall, input, requestId));
      const [first, second] = await Promise.all([send(), send()]);
      expect(first).toMatchObject({ status: 'pendingApproval' });
      expect(second).toEqual(first);
    }),
  );
  expect(await company.all('orders')).toHaveLength(TRIALS);
  await expectOneChargeEach(company, { held: 300_00, captured: 0 });
});
