import type { CollectionReference } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy';
import { noAccess } from '../../../domain/calls/refusal';
import type { invoicePdfCall } from '../../../domain/invoices/contracts';
import { canReadInvoice, type BillingDocument } from '../../../domain/invoices/invoice';
import { found, rowsOf } from '../common/documents';
import type { Call, Handler } from '../common/feature';
import { fileReaderOf } from '../files/fileStore';
import { stationeryOf } from '../pdf/documents/stationery';
import type { BusinessDocument } from '../pdf/documents/types';
import { writeDocuments } from '../pdf/documents/writeDocuments';
import { creditNotesOf, invoicesOf } from './invoiceStore';
import { printedCreditNote, printedInvoice } from './printedPages';

async function readOwn<T extends BillingDocument>(
  { user }: Call,
  documents: CollectionReference<T>,
  id: string,
): Promise<T> {
  const document = found(await documents.doc(id).get(), 'document');
  if (!canReadInvoice(user, document)) throw noAccess();
  return document;
}

async function print(
  call: Call,
  { branding, currency }: BillingDocument,
  document: BusinessDocument,
): Promise<{ name: string; base64: string }> {
  const bytes = await writeDocuments({
    ...stationeryOf(branding, currency),
    documents: [document],
    readFile: fileReaderOf(call),
  });
  return { name: `${document.reference}.pdf`, base64: bytes.toString('base64') };
}

/** Made on request and never stored, so there is no file for anyone else to fetch. */
export const invoicePdf: Handler<typeof invoicePdfCall> = async (call, { kind, id }) => {
  const creditNotes = creditNotesOf(call.org);
  if (kind === 'creditNote') {
    const note = await readOwn(call, creditNotes, id);
    return print(call, note, printedCreditNote(note));
  }
  const invoice = await readOwn(call, invoicesOf(call.org), id);
  const notes = rowsOf(await creditNotes.where('orderId', '==', invoice.orderId).get());
  return print(call, invoice, printedInvoice(invoice, sortBy(notes, 'issuedAt')));
};
