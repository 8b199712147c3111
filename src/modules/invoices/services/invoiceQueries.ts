import {
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import {
  BILLING_SETTINGS_ID,
  DEFAULT_BILLING,
  type BillingSettings,
} from '../../../../domain/invoices/billing';
import type { CreditNote, Invoice } from '../../../../domain/invoices/invoice';
import { addDays, startOfDay, type Day } from '../../../../domain/time/calendar';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import type { Listing } from '../../../common/api/pages';
import { mapSource, type Source } from '../../../common/api/source';
import type { Membership } from '../../../stores/membership';
import type { InvoiceFilters } from './invoiceFilters';

export function invoicesOf(orgId: string): CollectionReference<Invoice> {
  return orgCollection(orgId, 'invoices');
}

/** The user's own, or everyone's for an admin. */
function readableBy<T>(user: User, records: CollectionReference<T>): Query<T> {
  return user.role === 'admin' ? records : query(records, where('userId', '==', user.id));
}

function withStatus(status: NonNullable<InvoiceFilters['status']>): QueryConstraint {
  if (status === 'refundDue') return where('refundDue', '==', true);
  return where('status', '==', status === 'overdue' ? 'unpaid' : status);
}

/** Newest first. Overdue invoices go by their due date instead, longest overdue first. */
export function listedInvoices(
  { user, organisation: { timeZone } }: Membership,
  { status, departmentId, costCentreId, from, to }: InvoiceFilters,
  today: Day,
): Listing<Invoice> {
  const overdue = status === 'overdue';
  const by = overdue ? 'dueAt' : 'issuedAt';
  const records = query(
    readableBy(user, invoicesOf(user.orgId)),
    ...compact([
      status && withStatus(status),
      overdue && where('dueAt', '<', startOfDay(today, timeZone)),
      departmentId && where('departmentId', '==', departmentId),
      costCentreId && where('costCentre.id', '==', costCentreId),
      from && where(by, '>=', startOfDay(from, timeZone)),
      to && where(by, '<', startOfDay(addDays(to, 1), timeZone)),
    ]),
  );
  return { records, by, direction: overdue ? 'asc' : 'desc' };
}

export function watchSoonestDue(user: User, count: number): Source<Invoice[]> {
  const invoices = readableBy(user, invoicesOf(user.orgId));
  return watchList(query(invoices, withStatus('unpaid'), orderBy('dueAt'), limit(count)));
}

function watchOfOrder<T>(user: User, records: CollectionReference<T>, id: string): Source<T[]> {
  return watchList(query(readableBy(user, records), where('orderId', '==', id)));
}

/** A query, because the rules refuse an orderer a document that does not exist yet. */
export function watchInvoicesOfOrder(user: User, orderId: string): Source<Invoice[]> {
  return watchOfOrder(user, invoicesOf(user.orgId), orderId);
}

export function watchCreditNotes(user: User, orderId: string): Source<CreditNote[]> {
  const notes = watchOfOrder(user, orgCollection<CreditNote>(user.orgId, 'creditNotes'), orderId);
  return mapSource(notes, found => sortBy(found, ['issuedAt', 'number']));
}

export function watchBilling(orgId: string): Source<BillingSettings> {
  const settings = orgCollection<BillingSettings>(orgId, 'adminSettings');
  return mapSource(watchDoc(settings, BILLING_SETTINGS_ID), saved => saved ?? DEFAULT_BILLING);
}
