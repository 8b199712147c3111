import type { DocumentReference } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import { Refusal } from '../../../domain/calls/refusal';
import type { Invoice } from '../../../domain/invoices/invoice';
import type { Amount } from '../../../domain/money/amounts';
import { formatAmount } from '../../../domain/money/format';
import type { Order } from '../../../domain/orders/order';
import {
  cardStateOf,
  EMPTY_ACCOUNT,
  isMoneyMoving,
  standingOf,
  type Account,
} from '../../../domain/payments/account';
import type { OrgStore } from '../common/orgStore';
import type { Work } from '../common/work';
import { invoicesOf } from '../invoices/invoiceStore';
import { readOrder, writeOrder } from '../orders/orderStore';

/** One order's records of money, as read in a transaction. */
export interface Books {
  order: Order;
  account: Account;
  /** Null until it has been issued. */
  invoice: Invoice | null;
}

export function accountRef(org: OrgStore, orderId: string): DocumentReference<Account> {
  return org.collection<Account>('accounts').doc(orderId);
}

export async function readBooks(work: Work, orderId: string): Promise<Books> {
  const [order, accountDoc, invoiceDoc] = await Promise.all([
    readOrder(work, orderId),
    work.tx.get(accountRef(work.org, orderId)),
    work.tx.get(invoicesOf(work.org).doc(orderId)),
  ]);
  return { order, account: accountDoc.data() ?? EMPTY_ACCOUNT, invoice: invoiceDoc.data() ?? null };
}

/** The only writer of accounts, so the invoice and the order always show what the account says. */
export function writeAccount(work: Work, books: Books, account: Account): Books {
  const { tx, org } = work;
  let { order, invoice } = books;
  if (!isEqual(account, books.account)) tx.set(accountRef(org, order.id), account);

  const standing = standingOf(order, account);
  invoice &&= { ...invoice, ...standing };
  if (!isEqual(invoice, books.invoice)) tx.update(invoicesOf(org).doc(order.id), { ...standing });

  const cardState = order.paymentMethod === 'card' ? cardStateOf(order, account) : null;
  if (cardState !== order.cardState) {
    order = { ...order, cardState };
    writeOrder(work, books.order, order);
  }
  return { order, account, invoice };
}

/** Refuses unless the invoice can be settled now, for the balance that the user saw. */
export function requireBalance({ order, account, invoice }: Books, expected: Amount): Invoice {
  if (!invoice) throw new Refusal('notFound', 'That invoice does not exist');
  const { status, balance } = standingOf(order, account);
  const name = `Invoice ${invoice.number}`;
  if (balance === 0) {
    throw new Refusal('wrongState', `${name} is ${status === 'void' ? 'void' : 'already paid'}`);
  }
  if (isMoneyMoving(account)) {
    throw new Refusal('wrongState', `${name} has a card payment under way`);
  }
  if (balance !== expected) {
    const now = formatAmount(balance, invoice.currency);
    throw new Refusal(
      'priceChanged',
      `${name} now has a balance of ${now}. Check it and try again`,
    );
  }
  return invoice;
}
