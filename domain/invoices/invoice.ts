import { TAX_RATE_DECIMALS, type Amount, type TaxRate } from '../money/amounts';
import { toDecimalText } from '../money/decimalText';
import type { Order } from '../orders/order';
import type { OrderLine } from '../orders/orderLine';
import type { Branding } from '../organisation/organisation';
import type { Instant } from '../records';
import type { Day } from '../time/calendar';
import type { User } from '../users/user';
import type { Party } from './billing';

export type InvoiceStatus = 'unpaid' | 'paid' | 'void';

export type BilledLine = Pick<
  OrderLine,
  'id' | 'sku' | 'itemName' | 'qty' | 'unitPrice' | 'amount'
>;

/** Money that was received or given back. */
export interface Transfer {
  kind: 'payment' | 'refund';
  amount: Amount;
  day: Day;
  /** The card, or what the admin who recorded it wrote. */
  reference: string;
}

/** The only part of an invoice that changes after it is issued. */
export interface Standing {
  status: InvoiceStatus;
  credited: Amount;
  paid: Amount;
  refunded: Amount;
  /** amount - credited - paid + refunded, or 0 once void. */
  balance: Amount;
  refundDue: boolean;
  transfers: Transfer[];
}

/** What is charged or credited. amount = subtotal + shipping + tax. */
export interface Charges {
  lines: BilledLine[];
  subtotal: Amount;
  shipping: Amount;
  tax: Amount;
  amount: Amount;
}

export const FROM_THE_ORDER = [
  'orgId',
  'userId',
  'userName',
  'departmentId',
  'departmentName',
  'locationName',
  'paymentMethod',
  'costCentre',
  'currency',
  'taxRate',
] as const;

/** What an invoice and a credit note both print, frozen when it is issued. */
export interface BillingDocument extends Charges, Pick<Order, (typeof FROM_THE_ORDER)[number]> {
  id: string;
  number: string;
  orderId: string;
  orderNumber: string;
  branding: Branding;
  seller: Party;
  billTo: Party;
  issuedAt: Instant;
  issuedDay: Day;
}

/** An order has one invoice, and they share an id. */
export interface Invoice extends BillingDocument, Standing {
  /** The end of `dueDay`. */
  dueAt: Instant;
  dueDay: Day;
  paymentInstructions: string;
}

export interface CreditNote extends BillingDocument {
  invoiceNumber: string;
  reason: string;
}

export const INVOICE_STATE_NAMES = {
  unpaid: 'Unpaid',
  overdue: 'Overdue',
  paid: 'Paid',
  refundDue: 'Refund due',
  credited: 'Credited',
  void: 'Void',
} as const;
export type InvoiceState = keyof typeof INVOICE_STATE_NAMES;

/** The status as people read it. */
export function invoiceStateOf(invoice: Invoice, now: Instant): InvoiceState {
  if (invoice.status === 'unpaid') return invoice.dueAt < now ? 'overdue' : 'unpaid';
  if (invoice.refundDue) return 'refundDue';
  return invoice.credited > 0 && invoice.credited === invoice.amount ? 'credited' : invoice.status;
}

export function canReadInvoice(
  user: Pick<User, 'id' | 'role'>,
  { userId }: Pick<Invoice, 'userId'>,
): boolean {
  return user.role === 'admin' || user.id === userId;
}

export function formatTaxRate(rate: TaxRate): string {
  return `${toDecimalText(rate, TAX_RATE_DECIMALS, 0)}%`;
}
