import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import type { Amount } from '../../../domain/money/amounts';
import type { CardAttempt } from '../../../domain/payments/account';
import { attemptOf } from '../../../domain/payments/operations';
import { derivedId } from '../common/documents';
import type { Call } from '../common/feature';
import { transact, type Work } from '../common/work';
import { accountRef, writeAccount, type Books } from './books';
import { startPaymentJob } from './paymentJob';
import { reconcile } from './reconcile';

interface CardUse {
  orderId: string;
  purpose: CardAttempt['purpose'];
  token: string;
  /** Checks that the card may be tried, and for how much. Not run again for a repeated request. */
  prepare: (work: Work) => Promise<{ books: Books; amount: Amount }>;
}

async function begin(work: Work, id: string, use: CardUse): Promise<void> {
  const stored = (await work.tx.get(accountRef(work.org, use.orderId))).data();
  if (stored?.attempts.some(attempt => attempt.id === id)) return;

  const { books, amount } = await use.prepare(work);
  const { attempts } = books.account;
  if (attempts.length >= LIMITS.cardAttemptsPerOrder) {
    const limit = `Cards can be tried at most ${LIMITS.cardAttemptsPerOrder} times for one order`;
    throw new Refusal('overLimit', `${limit}. Ask an administrator`);
  }
  const attempt: CardAttempt = {
    id,
    purpose: use.purpose,
    state: 'authorising',
    amount,
    refunded: 0,
    refundable: true,
    paymentRef: '',
    cardLabel: '',
    failure: null,
  };
  writeAccount(work, books, {
    ...books.account,
    attempts: [...attempts, attempt],
    pending: { key: `${id}-authorise`, attemptId: id, kind: 'authorise', token: use.token, amount },
  });
  startPaymentJob(work, books.order, id);
}

/** Records the attempt, then carries it out. Refuses if the card or the order was turned down. */
export async function tryCard(call: Call, use: CardUse): Promise<Books & { attempt: CardAttempt }> {
  const id = derivedId(call.org.id, use.orderId, call.user.id, call.requestId, use.token);
  await transact(call, call.user, work => begin(work, id, use));

  const books = await reconcile(call, use.orderId);
  const attempt = attemptOf(books.account, id);
  if (!attempt.failure) return { ...books, attempt };
  const data = { orderId: books.order.id, number: books.order.number };
  throw new Refusal(attempt.failure.code, attempt.failure.message, { data });
}
