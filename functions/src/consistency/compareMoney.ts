import sumBy from 'lodash/sumBy';
import type { Order } from '../../../domain/orders/order';
import { SPENDING_STATUSES } from '../../../domain/orders/status';
import { EMPTY_ACCOUNT, standingOf } from '../../../domain/payments/account';
import { rowsOf } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import { creditNotesOf, invoicesOf } from '../invoices/invoiceStore';
import { accountRef } from '../payments/books';
import { forEachOf, type Comparison } from './Comparison';

/** One order against its invoice, credit notes and card payments. */
export async function compareMoney(
  org: OrgStore,
  order: Order,
  figures: Comparison,
): Promise<void> {
  const [invoiceDoc, accountDoc] = await Promise.all([
    invoicesOf(org).doc(order.id).get(),
    accountRef(org, order.id).get(),
  ]);
  const [invoice, account = EMPTY_ACCOUNT] = [invoiceDoc.data(), accountDoc.data()];
  const check = (what: string, stored: number | boolean, implied: number | boolean): void =>
    figures.check(`Order ${order.number}, ${what}`, Number(stored), Number(implied));

  const holds = account.attempts.filter(attempt => attempt.state === 'held');
  const mayHold = order.status === 'pendingApproval' && order.paymentMethod === 'card';
  check('open card holds', holds.length, mayHold && order.total > 0);
  check('unfinished gateway calls', account.pending !== null, 0);
  check('invoices', invoice !== undefined, order.statusAt.approved !== undefined);
  if (!invoice) return;

  const standing = standingOf(order, account);
  check('invoiced', invoice.amount, order.total);
  for (const figure of ['credited', 'paid', 'refunded', 'balance'] as const) {
    check(`the invoice’s ${figure}`, invoice[figure], standing[figure]);
  }
  if (standing.credited > 0 || !SPENDING_STATUSES.includes(order.status)) {
    const notes = rowsOf(await creditNotesOf(org).where('orderId', '==', order.id).get());
    check(
      'in credit notes',
      sumBy(notes, note => note.amount),
      standing.credited,
    );
  }
}

/** Invoices and credit notes are each numbered without gaps or repeats. */
export async function compareNumbering(org: OrgStore, figures: Comparison): Promise<void> {
  for (const { id } of [invoicesOf(org), creditNotesOf(org)]) {
    const numbers: number[] = [];
    await forEachOf(org.collection<{ number: string }>(id), ({ number }) => {
      numbers.push(Number(number.replace(/\D/g, '')));
    });
    numbers.sort((a, b) => a - b);
    const breaks = numbers.filter(
      (number, index) => index > 0 && numbers[index - 1] !== number - 1,
    );
    figures.check(`Gaps or repeats in the numbers of ${id}`, breaks.length, 0);
  }
}
