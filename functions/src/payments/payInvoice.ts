import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { canReadInvoice } from '../../../domain/invoices/invoice';
import { requireAllowed } from '../../../domain/orders/draftOrder';
import type { payInvoiceCall } from '../../../domain/payments/contracts';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { readBooks, requireBalance } from './books';
import { tryCard } from './cardAttempt';
import { requireGateway } from './paymentChoice';

export const payInvoice: Handler<typeof payInvoiceCall> = async (call, input) => {
  requireGateway(call);
  const { attempt } = await tryCard(call, {
    orderId: input.invoiceId,
    purpose: 'invoice',
    token: input.cardToken,
    async prepare(work) {
      const [books, orgDoc] = await Promise.all([
        readBooks(work, input.invoiceId),
        work.tx.get(work.org.ref),
      ]);
      if (!canReadInvoice(call.user, books.order)) throw noAccess();
      requireAllowed(found(orgDoc, 'organisation'), 'card');
      requireBalance(books, input.expectedBalance);
      return { books, amount: input.expectedBalance };
    },
  });
  if (attempt.state !== 'captured') {
    throw new Refusal('wrongState', 'Nothing is owed any more, so the card was not charged');
  }
  return call.commit(() => ({ paid: attempt.amount }));
};
