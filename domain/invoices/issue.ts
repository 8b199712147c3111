import pick from 'lodash/pick';
import type { Order } from '../orders/order';
import type { Organisation } from '../organisation/organisation';
import { standingOf, type Account } from '../payments/account';
import type { Instant } from '../records';
import { addDays, dayOf, startOfDay } from '../time/calendar';
import { namedParty, type BillingSettings } from './billing';
import { chargesOf, type Credit } from './charges';
import { FROM_THE_ORDER, type CreditNote, type Invoice } from './invoice';

export type Unnumbered<T> = Omit<T, 'number'>;

interface InvoiceParts {
  order: Order;
  account: Account;
  organisation: Organisation;
  billing: BillingSettings;
  issuedAt: Instant;
}

export function invoiceFor(parts: InvoiceParts): Unnumbered<Invoice> {
  const { order, account, organisation, billing, issuedAt } = parts;
  const issuedDay = dayOf(issuedAt, organisation.timeZone);
  const dueDay = addDays(issuedDay, billing.termsDays);
  return {
    ...pick(order, FROM_THE_ORDER),
    ...chargesOf(order),
    ...standingOf(order, account),
    id: order.id,
    orderId: order.id,
    orderNumber: order.number,
    branding: pick(organisation, 'name', 'logoUrl', 'primaryColor', 'accentColor'),
    seller: namedParty(billing.seller, organisation.name),
    billTo: namedParty(billing.billTo, organisation.name),
    paymentInstructions: billing.paymentInstructions,
    issuedAt,
    issuedDay,
    dueDay,
    dueAt: startOfDay(addDays(dueDay, 1), organisation.timeZone) - 1,
  };
}

export function creditNoteFor(
  invoice: Invoice,
  credit: Credit,
  timeZone: string,
): Unnumbered<CreditNote> {
  return {
    ...pick(invoice, FROM_THE_ORDER),
    ...pick(invoice, 'orderId', 'orderNumber', 'branding', 'seller', 'billTo'),
    ...credit,
    invoiceNumber: invoice.number,
    issuedDay: dayOf(credit.issuedAt, timeZone),
  };
}
