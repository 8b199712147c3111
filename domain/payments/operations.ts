import type { Transfer } from '../invoices/invoice';
import type { Amount } from '../money/amounts';
import { SPENDING_STATUSES } from '../orders/status';
import type { Day } from '../time/calendar';
import {
  openHold,
  standingOf,
  withAttempt,
  type Account,
  type CardAttempt,
  type Operation,
  type OrderFigures,
} from './account';
import { PAYMENT_DECLINED } from './cardState';

/** A gateway's definite answer. */
export type GatewayOutcome =
  { accepted: true; paymentRef: string; cardLabel: string } | { accepted: false };

const DECLINED = { code: 'paymentDeclined', message: PAYMENT_DECLINED } as const;

function operationOn(
  { id, paymentRef, refunded }: CardAttempt,
  kind: 'capture' | 'void' | 'refund',
  amount: Amount,
): Operation {
  // What was refunded before tells one refund's key from the next.
  return { key: `${id}-${kind}-${refunded}`, attemptId: id, kind, paymentRef, amount };
}

/** The gateway call that brings the money into line with the order, if one is needed. */
export function nextOperation(order: OrderFigures, account: Account): Operation | null {
  if (account.pending) return account.pending;
  const { balance } = standingOf(order, account);

  const hold = openHold(account);
  if (hold) {
    if (hold.failure) return operationOn(hold, 'void', hold.amount);
    if (order.status === 'draft' || order.status === 'pendingApproval') return null;
    return SPENDING_STATUSES.includes(order.status) && balance > 0
      ? operationOn(hold, 'capture', Math.min(balance, hold.amount))
      : operationOn(hold, 'void', hold.amount);
  }

  const charge = account.attempts.find(
    each => each.state === 'captured' && each.refundable && each.refunded < each.amount,
  );
  if (!charge || balance >= 0) return null;
  return operationOn(charge, 'refund', Math.min(-balance, charge.amount - charge.refunded));
}

function changeFrom(
  { kind, amount }: Operation,
  outcome: GatewayOutcome,
  attempt: CardAttempt,
): Partial<CardAttempt> {
  switch (kind) {
    case 'authorise':
      return outcome.accepted
        ? { state: 'held', paymentRef: outcome.paymentRef, cardLabel: outcome.cardLabel }
        : { state: 'declined', failure: DECLINED };
    case 'capture':
      return outcome.accepted ? { state: 'captured', amount } : { failure: DECLINED };
    case 'void':
      // A gateway refuses only when the hold has gone already.
      return { state: 'released' };
    case 'refund':
      return outcome.accepted ? { refunded: attempt.refunded + amount } : { refundable: false };
  }
}

export function attemptOf(account: Account, id: string): CardAttempt {
  const attempt = account.attempts.find(each => each.id === id);
  if (!attempt) throw new Error(`Card attempt ${id} was never recorded`);
  return attempt;
}

export function afterOutcome(
  account: Account,
  operation: Operation,
  outcome: GatewayOutcome,
  day: Day,
): Account {
  const { kind, amount, attemptId } = operation;
  const attempt = attemptOf(account, attemptId);
  const transfer: Transfer = {
    kind: kind === 'refund' ? 'refund' : 'payment',
    amount,
    day,
    reference: attempt.cardLabel,
  };
  const movedMoney = outcome.accepted && (kind === 'capture' || kind === 'refund');
  return {
    ...withAttempt(account, attemptId, changeFrom(operation, outcome, attempt)),
    transfers: movedMoney ? [...account.transfers, transfer] : account.transfers,
    pending: null,
  };
}
