import type { BillingSettings } from '../../../../domain/invoices/billing';
import type { CreditNote, Invoice } from '../../../../domain/invoices/invoice';
import { watchDoc } from '../../../common/api/firestore';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership, useToday } from '../../../stores/membership';
import type { InvoiceFilters } from '../services/invoiceFilters';
import {
  invoicesOf,
  listedInvoices,
  watchBilling,
  watchCreditNotes,
  watchInvoicesOfOrder,
  watchSoonestDue,
} from '../services/invoiceQueries';

export function useInvoiceList(filters: InvoiceFilters): Paged<Invoice> {
  const membership = useMembership();
  const today = useToday();
  const asOf = filters.status === 'overdue' ? today : undefined;
  const key = ['invoices', membership.user.role, { ...filters, asOf }];
  return usePaged(key, listedInvoices(membership, filters, today));
}

export function useSoonestDue(count: number): Live<Invoice[]> {
  const { user } = useMembership();
  return useLive(['unpaidInvoices', user.role, count], watchSoonestDue(user, count));
}

export function useInvoice(id: string): Live<Invoice | null> {
  return useLive(['invoice', id], watchDoc(invoicesOf(useMembership().user.orgId), id));
}

/** Undefined until it has been issued, which is a moment after approval. */
export function useInvoiceOfOrder(orderId: string): Invoice | undefined {
  const { user } = useMembership();
  return useLive(['invoicesOfOrder', orderId], watchInvoicesOfOrder(user, orderId)).data?.[0];
}

export function useCreditNotes(orderId: string): Live<CreditNote[]> {
  return useLive(['creditNotes', orderId], watchCreditNotes(useMembership().user, orderId));
}

export function useBilling(): Live<BillingSettings> {
  return useLive(['billing'], watchBilling(useMembership().user.orgId));
}
