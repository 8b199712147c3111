import { limit, orderBy, query, where, type CollectionReference } from 'firebase/firestore';
import compact from 'lodash/compact';
import get from 'lodash/get';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import {
  BILLING_SETTINGS_ID,
  DEFAULT_BILLING,
  type BillingSettings,
} from '../../../../domain/invoices/billing';
import type { CreditNote, Invoice } from '../../../../domain/invoices/invoice';
import { addDays, type Day } from '../../../../domain/time/calendar';
import { instantsOf } from '../../../../domain/time/period';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import type { Listing } from '../../../common/api/pages';
import { mapSource, type Source } from '../../../common/api/source';
import type { Membership } from '../../../stores/membership';
import { ownUnlessAdmin } from '../../orders/services/orderQueries';
import type { InvoiceFilters } from './invoiceFilters';

export function invoicesOf(orgId: string): CollectionReference<Invoice> {
  return orgCollection(orgId, 'invoices');
}

/** The fields that an invoice must have to pass these filters. */
function wantedValues({ status, departmentId, costCentreId }: InvoiceFilters): [string, unknown][] {
  const state =
    status === 'refundDue'
      ? { refundDue: true }
      : { status: status === 'overdue' ? 'unpaid' : status };
  const wanted = { ...state, departmentId, 'costCentre.id': costCentreId };
  return Object.entries(wanted).filter(([, value]) => value !== undefined);
}

/** Newest first. Overdue invoices go by their due date instead, longest overdue first. */
export function listedInvoices(
  { user, organisation: { timeZone } }: Membership,
  filters: InvoiceFilters,
  today: Day,
): Listing<Invoice> {
  const overdue = filters.status === 'overdue';
  const by = overdue ? 'dueAt' : 'issuedAt';
  const wanted = wantedValues(filters);
  const to = min(compact([filters.to, overdue && addDays(today, -1)]));
  const { start, end } = instantsOf({ from: filters.from, to }, timeZone);
  return {
    by,
    direction: overdue ? 'asc' : 'desc',
    records: query(
      ownUnlessAdmin(user, invoicesOf(user.orgId)),
      ...wanted.map(([path, value]) => where(path, '==', value)),
      where(by, '>=', start),
      where(by, '<', end),
    ),
    matches: invoice =>
      invoice[by] >= start &&
      invoice[by] < end &&
      wanted.every(([path, value]) => get(invoice, path) === value),
  };
}

export function watchSoonestDue(user: User, count: number): Source<Invoice[]> {
  const invoices = ownUnlessAdmin(user, invoicesOf(user.orgId));
  return watchList(
    query(invoices, where('status', '==', 'unpaid'), orderBy('dueAt'), limit(count)),
  );
}

function watchOfOrder<T>(user: User, records: CollectionReference<T>, id: string): Source<T[]> {
  return watchList(query(ownUnlessAdmin(user, records), where('orderId', '==', id)));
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
