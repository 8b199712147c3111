import { invalidField } from '../../../domain/calls/refusal';
import type { recordSettlementCall } from '../../../domain/invoices/contracts';
import type { Transfer } from '../../../domain/invoices/invoice';
import { formatAmount } from '../../../domain/money/format';
import { dayOf } from '../../../domain/time/calendar';
import { dotted } from '../../../domain/words';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { recordOnOrder } from '../orders/orderStore';
import { readBooks, requireBalance, writeAccount } from '../payments/books';

/** Settles all of the invoices or none, since they stand for one sum on a bank statement. */
export const recordSettlement: Handler<typeof recordSettlementCall> = (call, input) =>
  call.commit(async work => {
    const { day, reference } = input;
    const { timeZone } = found(await work.tx.get(work.org.ref), 'organisation');
    if (day > dayOf(work.now, timeZone))
      throw invalidField('day', 'Choose today or an earlier date');
    const chosen = await Promise.all(
      input.invoices.map(async ({ id, expectedBalance }) => ({
        books: await readBooks(work, id),
        balance: expectedBalance,
      })),
    );

    for (const { books, balance } of chosen) {
      const { number, currency } = requireBalance(books, balance);
      const amount = Math.abs(balance);
      const transfer: Transfer = {
        kind: balance > 0 ? 'payment' : 'refund',
        amount,
        day,
        reference,
      };
      recordOnOrder(work, books.order, {
        type: 'payment.recorded',
        title: balance > 0 ? 'Payment recorded' : 'Refund recorded',
        detail: dotted(number, formatAmount(amount, currency), reference),
      });
      const transfers = [...books.account.transfers, transfer];
      writeAccount(work, books, { ...books.account, transfers });
    }
    return null;
  });
