import type { DocumentReference } from 'firebase-admin/firestore';
import once from 'lodash/once';
import { DEFAULT_BILLING } from '../../../domain/invoices/billing';
import type { BillingDocument, CreditNote, Invoice } from '../../../domain/invoices/invoice';
import { creditNoteFor, invoiceFor, type Unnumbered } from '../../../domain/invoices/issue';
import type { Order } from '../../../domain/orders/order';
import { EMPTY_ACCOUNT } from '../../../domain/payments/account';
import { found } from '../common/documents';
import type { OrgContext } from '../common/work';
import { claimNumber, untilRaceIsWon } from '../orders/counters';
import { accountRef } from '../payments/books';
import { billingRef, creditNotesOf, creditsOf, invoicesOf } from './invoiceStore';

/**
 * Creates the document in the commit that takes its number, so the series has no gaps. Nothing is
 * locked meanwhile, so no order waits for it.
 */
function issueOnce<T extends BillingDocument>(
  { db, org }: OrgContext,
  ref: DocumentReference<T>,
  prefix: string,
  compose: () => Promise<Unnumbered<T>>,
): Promise<T> {
  const composed = once(compose);
  return untilRaceIsWon(async () => {
    const existing = (await ref.get()).data();
    if (existing) return existing;
    const content = await composed();
    const batch = db.batch();
    const number = `${prefix}-${await claimNumber(org, ref.parent.id, batch)}`;
    const document = { ...content, number } as T;
    await batch.create(ref, document).commit();
    return document;
  });
}

/** The order's invoice, dated at its approval. Null for an order that was never approved. */
export async function issueInvoice(context: OrgContext, order: Order): Promise<Invoice | null> {
  const { org } = context;
  const issuedAt = order.statusAt.approved;
  if (issuedAt === undefined) return null;
  return issueOnce(context, invoicesOf(org).doc(order.id), 'INV', async () => {
    const [orgDoc, billingDoc, accountDoc] = await Promise.all([
      org.ref.get(),
      billingRef(org).get(),
      accountRef(org, order.id).get(),
    ]);
    return invoiceFor({
      order,
      issuedAt,
      organisation: found(orgDoc, 'organisation'),
      billing: billingDoc.data() ?? DEFAULT_BILLING,
      account: accountDoc.data() ?? EMPTY_ACCOUNT,
    });
  });
}

export function issueCreditNote(
  context: OrgContext,
  invoice: Invoice,
  creditId: string,
): Promise<CreditNote> {
  const { org } = context;
  return issueOnce(context, creditNotesOf(org).doc(creditId), 'CN', async () => {
    const [orgDoc, creditDoc] = await Promise.all([
      org.ref.get(),
      creditsOf(org, invoice.orderId).doc(creditId).get(),
    ]);
    const { timeZone } = found(orgDoc, 'organisation');
    return creditNoteFor(invoice, found(creditDoc, 'credit'), timeZone);
  });
}
