import type { ReactElement } from 'react';
import {
  INVOICE_STATE_NAMES,
  invoiceStateOf,
  type Invoice,
  type InvoiceState,
} from '../../../../domain/invoices/invoice';
import { useNow } from '../../../common/hooks/useNow';
import { Pill } from '../../../common/ui';
import type { Mood } from '../../../theme';

const MOODS: Record<InvoiceState, Mood> = {
  unpaid: 'caution',
  overdue: 'danger',
  paid: 'good',
  refundDue: 'info',
  credited: 'neutral',
  void: 'neutral',
};

export function InvoicePill({ invoice }: { invoice: Invoice }): ReactElement {
  const state = invoiceStateOf(invoice, useNow());
  return <Pill label={INVOICE_STATE_NAMES[state]} mood={MOODS[state]} />;
}
