import { useState } from 'react';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { LIMITS } from '../../../../domain/limits';

export interface InvoiceSelection {
  selecting: boolean;
  /** Those that are ticked, still listed and still unpaid. */
  selected: Invoice[];
  start: () => void;
  stop: () => void;
  toggle: (invoice: Invoice) => void;
  selectShown: () => void;
}

export function useInvoiceSelection(listed: Invoice[] = []): InvoiceSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const unpaid = listed.filter(invoice => invoice.status === 'unpaid');
  return {
    selecting: ids !== null,
    selected: unpaid.filter(invoice => ids?.has(invoice.id)),
    start: () => setIds(new Set()),
    stop: () => setIds(null),
    toggle({ id }) {
      const changed = new Set(ids);
      if (!changed.delete(id)) changed.add(id);
      setIds(changed);
    },
    selectShown: () =>
      setIds(new Set(unpaid.slice(0, LIMITS.invoicesSettledAtOnce).map(({ id }) => id))),
  };
}
