import sumBy from 'lodash/sumBy';
import type { RefusalCode } from '../calls/refusal';
import type { Standing, Transfer } from '../invoices/invoice';
import type { Amount } from '../money/amounts';
import type { Order } from '../orders/order';
import { SPENDING_STATUSES } from '../orders/status';
import type { CardState } from './cardState';

/** One use of one card. */
export interface CardAttempt {
  id: string;
  /** A hold for an order waits for approval. One for an invoice is captured at once. */
  purpose: 'order' | 'invoice';
  state: 'authorising' | 'declined' | 'held' | 'released' | 'captured';
  /** What is held, and once captured, what was taken. */
  amount: Amount;
  refunded: Amount;
  /** False once the gateway has refused a refund, which leaves it to an admin. */
  refundable: boolean;
  paymentRef: string;
  /** "Visa ending 4242". */
  cardLabel: string;
  /** Why it will never be captured. */
  failure: { code: RefusalCode; message: string } | null;
}

/** A gateway call. It is stored before it is made, so whoever finds it repeats the same key. */
export type Operation = { key: string; attemptId: string; amount: Amount } & (
  { kind: 'authorise'; token: string } | { kind: 'capture' | 'void' | 'refund'; paymentRef: string }
);

/** All the money that has moved for one order. Only the server reads it. */
export interface Account {
  attempts: CardAttempt[];
  transfers: Transfer[];
  /** No other operation starts until this one's outcome is known. */
  pending: Operation | null;
  cancellationCredited: boolean;
}

export const EMPTY_ACCOUNT: Account = {
  attempts: [],
  transfers: [],
  pending: null,
  cancellationCredited: false,
};

export type OrderFigures = Pick<Order, 'status' | 'total' | 'credited'>;

export function openHold({ attempts }: Account): CardAttempt | undefined {
  return attempts.find(attempt => attempt.state === 'held');
}

export function isMoneyMoving(account: Account): boolean {
  return account.pending !== null || openHold(account) !== undefined;
}

export function withAttempt(account: Account, id: string, change: Partial<CardAttempt>): Account {
  const attempts = account.attempts.map(each => (each.id === id ? { ...each, ...change } : each));
  return { ...account, attempts };
}

/** What the invoice of an order that was approved shows. */
export function standingOf(order: OrderFigures, { transfers, pending }: Account): Standing {
  const moved = (kind: Transfer['kind']): Amount =>
    sumBy(transfers, transfer => (transfer.kind === kind ? transfer.amount : 0));
  const [paid, refunded] = [moved('payment'), moved('refund')];
  const cancelled = order.status === 'cancelled';
  // A capture under way decides whether cancelling voids the invoice or credits it.
  const voided = cancelled && paid === 0 && pending?.kind !== 'capture';
  const credited = cancelled && paid > 0 ? order.total : order.credited;
  const balance = voided ? 0 : order.total - credited - paid + refunded;
  const status = voided ? 'void' : balance > 0 ? 'unpaid' : 'paid';
  return { status, credited, paid, refunded, balance, refundDue: balance < 0, transfers };
}

export function cardStateOf(order: OrderFigures, account: Account): CardState {
  const attempt = account.attempts.filter(({ purpose }) => purpose === 'order').at(-1);
  const live = !attempt?.failure && (attempt?.state === 'authorising' || attempt?.state === 'held');
  const { paid, balance } = standingOf(order, account);
  if (SPENDING_STATUSES.includes(order.status)) {
    if (balance <= 0) return 'paid';
    return live ? 'held' : 'due';
  }
  if (paid > 0) return balance < 0 ? 'refunding' : 'refunded';
  if (live) return order.status === 'draft' ? 'authorising' : 'held';
  return attempt?.state === 'declined' ? 'declined' : 'released';
}
