import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy';
import { expect } from 'vitest';
import { createFakeGateway, ledgerOf } from '../../../dev/payments/fakeGateway';
import { testToken, type TestCard } from '../../../dev/payments/testCards';
import { connectToEmulators } from '../../../dev/stack/connect';
import type { Invoice } from '../../../domain/invoices/invoice';
import { payInvoiceCall } from '../../../domain/payments/contracts';
import { PAYMENT_METHODS } from '../../../domain/payments/paymentMethod';
import { transact, type OrgContext } from '../../../functions/src/common/work';
import { creditOrder } from '../../../functions/src/invoices/creditOrder';
import { invoicesOf } from '../../../functions/src/invoices/invoiceStore';
import { readOrder } from '../../../functions/src/orders/orderStore';
import { inProcessCompany, QUIET_PROJECT } from '../../support/inProcess';
import { ports } from '../../support/ports';

/** Credits this many units of the order's first line. */
export function creditUnits(context: OrgContext, orderId: string, qty: number) {
  return transact(context, null, async work => {
    const order = await readOrder(work, orderId);
    const ref = work.org.destinationsOf(orderId).doc(order.locationId!);
    const destination = (await work.tx.get(ref)).data()!;
    const quantities = { [order.lines[0].id]: qty };
    return creditOrder(work, { order, destination, quantities, reason: 'Arrived torn' }).amount;
  });
}

/** A company that allows every method, with a gateway and a ledger of its own. */
export async function payingCompany(options: Parameters<typeof inProcessCompany>[0] = {}) {
  const { db } = connectToEmulators(ports, QUIET_PROJECT);
  const merchant = randomUUID();
  const company = await inProcessCompany({
    ...options,
    settings: { allowedPayments: [...PAYMENT_METHODS], ...options.settings },
    services: { gateway: createFakeGateway(db, merchant), ...options.services },
  });
  const ledger = async () => (await ledgerOf(db, merchant).get()).docs.map(doc => doc.data());
  const invoice = async (id: string) => (await invoicesOf(company.org).doc(id).get()).data()!;

  return Object.assign(company, {
    ledger,
    invoice,
    /** Orders posters, and gives the invoice once the triggers have run. */
    async invoiced(posters: number, payment = {}) {
      const { orderId } = await company.submit(company.rep, [[company.poster, posters]], payment);
      await company.advance(orderId, 'approved');
      await company.settle();
      return invoice(orderId);
    },
    pay: (unpaid: Invoice, card: TestCard, payer = company.rep) =>
      company.call(payer, payInvoiceCall, paymentOf(unpaid, card)),

    /** For companies in which everything that was paid was paid by card. */
    async expectBooksToMatchLedger() {
      const [entries, invoices, notes] = await Promise.all([
        ledger(),
        company.all('invoices'),
        company.all('creditNotes'),
      ]);
      const billed = invoices.filter(each => each.status !== 'void');
      expect({
        held: sumBy(entries, 'held'),
        captured: sumBy(entries, 'captured'),
        refunded: sumBy(entries, 'refunded'),
        kept: sumBy(entries, 'captured') - sumBy(entries, 'refunded'),
      }).toEqual({
        held: 0,
        captured: sumBy(invoices, 'paid'),
        refunded: sumBy(invoices, 'refunded'),
        kept:
          sumBy(billed, each => each.amount - Math.max(each.balance, 0)) - sumBy(notes, 'amount'),
      });
    },
  });
}

export type PayingCompany = Awaited<ReturnType<typeof payingCompany>>;

export const paymentOf = ({ id, balance }: Pick<Invoice, 'id' | 'balance'>, card: TestCard) => ({
  invoiceId: id,
  expectedBalance: balance,
  cardToken: testToken(card),
});
