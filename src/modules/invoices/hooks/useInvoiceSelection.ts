import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { LIMITS } from '../../../../domain/limits';

export interface InvoiceSelection {
  selecting: boolean;
  /** Those that are ticked, still listed and still unpaid. */
  selected: Invoice[];
  start: () => void;
  stop: () => void;
  toggle: (invoiceId: string) => void;
  selectShown: () => void;
}

export function useInvoiceSelection(listed: Invoice[] = []): InvoiceSelection {
  const [ids, setIds] = useState<string[] | null>(null);
  const toggle = useCallback((id: string) => setIds(ticked => xor(ticked, [id])), []);
  const unpaid = listed.filter(invoice => invoice.status === 'unpaid');
  return {
    selecting: ids !== null,
    selected: unpaid.filter(invoice => ids?.includes(invoice.id)),
    start: () => setIds([]),
    stop: () => setIds(null),
    toggle,
    selectShown: () => setIds(unpaid.slice(0, LIMITS.invoicesSettledAtOnce).map(({ id }) => id)),
  };
}
