import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { BILLING_SETTINGS_ID, type BillingSettings } from '../../../domain/invoices/billing';
import type { Credit } from '../../../domain/invoices/charges';
import type { CreditNote, Invoice } from '../../../domain/invoices/invoice';
import type { OrgStore } from '../common/orgStore';

export function invoicesOf(org: OrgStore): CollectionReference<Invoice> {
  return org.collection('invoices');
}

export function creditNotesOf(org: OrgStore): CollectionReference<CreditNote> {
  return org.collection('creditNotes');
}

export function creditsOf(org: OrgStore, orderId: string): CollectionReference<Credit> {
  return org.collection(`orders/${orderId}/credits`);
}

export function billingRef(org: OrgStore): DocumentReference<BillingSettings> {
  return org.collection<BillingSettings>('adminSettings').doc(BILLING_SETTINGS_ID);
}
