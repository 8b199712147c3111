import { Refusal } from '../../../domain/calls/refusal';
import { openHold, withAttempt, type CardAttempt } from '../../../domain/payments/account';
import { found } from '../common/documents';
import { transact, type OrgContext } from '../common/work';
import { placeOrder } from '../orders/placeOrder';
import { recordOnOrder } from '../orders/orderStore';
import { readItems } from '../stock/orderStock';
import { readBooks, writeAccount, type Books } from './books';

/** The hold that a draft was waiting for. */
export function holdForDraft({ order, account }: Books): CardAttempt | null {
  const hold = openHold(account);
  return order.status === 'draft' && hold && !hold.failure ? hold : null;
}

/** Places the draft. If that is refused, the hold is marked to be voided. */
export async function placeHeldDraft(context: OrgContext, { order }: Books): Promise<void> {
  try {
    await transact(context, { id: order.userId, displayName: order.userName }, async work => {
      const books = await readBooks(work, order.id);
      const hold = holdForDraft(books);
      if (!hold) return;
      const [departmentDoc, items] = await Promise.all([
        work.tx.get(work.org.departments.doc(books.order.departmentId)),
        readItems(work, books.order.lines),
      ]);
      const draft = { ...books.order, paymentRef: hold.paymentRef, cardState: 'held' } as const;
      await placeOrder(work, draft, found(departmentDoc, 'department'), items);
    });
  } catch (error) {
    if (!(error instanceof Refusal) || error.retryable) throw error;
    const { code, message } = error;
    await transact(context, null, async work => {
      const books = await readBooks(work, order.id);
      const hold = holdForDraft(books);
      if (!hold) return;
      recordOnOrder(work, order, { type: 'payment.unused', title: 'Not placed', detail: message });
      writeAccount(
        work,
        books,
        withAttempt(books.account, hold.id, { failure: { code, message } }),
      );
    });
  }
}
