import { chargesOf } from '../../../domain/invoices/charges';
import type { Operation } from '../../../domain/payments/account';
import {
  afterOutcome,
  attemptOf,
  nextOperation,
  type GatewayOutcome,
} from '../../../domain/payments/operations';
import { dayOf, type Day } from '../../../domain/time/calendar';
import { found } from '../common/documents';
import { transact, type OrgContext, type Work } from '../common/work';
import { grantCredit } from '../invoices/creditOrder';
import { recordOnOrder } from '../orders/orderStore';
import { readBooks, writeAccount, type Books } from './books';
import { callGateway } from './callGateway';
import { oneAtATime } from './lease';
import { outcomeWords } from './outcomeWords';
import { holdForDraft, placeHeldDraft } from './placeHeldDraft';

interface Answer {
  operation: Operation;
  outcome: GatewayOutcome;
  day: Day;
}

/** Takes in the gateway's last answer, and stores the call to make next. */
async function advance(
  work: Work,
  orderId: string,
  answer: Answer | null,
): Promise<Books & { resumed: boolean }> {
  const books = await readBooks(work, orderId);
  const { order } = books;
  let { account } = books;

  if (answer && answer.operation.key === account.pending?.key) {
    const { operation, outcome, day } = answer;
    account = afterOutcome(account, operation, outcome, day);
    const attempt = attemptOf(account, operation.attemptId);
    const words = outcomeWords(operation, outcome.accepted, attempt, order);
    if (words) recordOnOrder(work, order, words);
  }
  if (order.status === 'cancelled' && account.transfers.length > 0) {
    if (!account.cancellationCredited)
      grantCredit(work, order, chargesOf(order), 'Order cancelled');
    account = { ...account, cancellationCredited: true };
  }

  const resumed = account.pending !== null;
  const pending = nextOperation(order, account);
  return { ...writeAccount(work, books, { ...account, pending }), resumed };
}

/**
 * Brings an order's money into line with its state: authorises, captures, voids or refunds until
 * nothing is left to do. It can stop at any point and be run again.
 */
export function reconcile(context: OrgContext, orderId: string): Promise<Books> {
  return oneAtATime(context, orderId, async () => {
    const { timeZone } = found(await context.org.ref.get(), 'organisation');
    const carryOn = async (answer: Answer | null): Promise<Books> => {
      const books = await transact(context, null, work => advance(work, orderId, answer));
      const operation = books.account.pending;
      if (operation) {
        const outcome = await callGateway(context.gateway, books.order, operation, books.resumed);
        return carryOn({ operation, outcome, day: dayOf(context.clock.now(), timeZone) });
      }
      if (!holdForDraft(books)) return books;
      await placeHeldDraft(context, books);
      return carryOn(null);
    };
    return carryOn(null);
  });
}
