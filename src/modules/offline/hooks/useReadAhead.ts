import { useEffect } from 'react';
import { useOnline } from '../../../common/api/connection';
import { trimKept } from '../../../common/offline/queryCopy';
import { useMembership, useToday } from '../../../stores/membership';
import { useBudget } from '../../budgets/hooks/useBudget';
import { useCatalog } from '../../catalog/hooks/useCatalog';
import { useInvoiceList } from '../../invoices/hooks/useInvoices';
import { useLocation } from '../../locations/hooks/useLocations';
import { useOrderList } from '../../orders/hooks/useOrders';
import { keepTemplates } from '../../personalisation/services/keepTemplates';
import { keepDailyLists, keepOrderDetails, keepThumbnails } from '../services/readAhead';

function useWhileOnline<T>(
  subject: T | undefined,
  work: (subject: T, unwanted: AbortSignal) => Promise<void>,
): void {
  const online = useOnline();
  useEffect(() => {
    if (!online || subject === undefined) return;
    const wanted = new AbortController();
    void work(subject, wanted.signal);
    return () => wanted.abort();
  }, [online, subject, work]);
}

/** Puts on the device what ordering offline needs, whichever screens have been opened. */
export function useReadAhead(): void {
  const membership = useMembership();
  const online = useOnline();
  const today = useToday();
  const items = useCatalog().data;

  useBudget(membership.user.departmentId);
  useLocation(membership.user.locationId);
  useInvoiceList({});
  useWhileOnline(useOrderList({}).pages.data?.rows, keepOrderDetails);
  useWhileOnline(items, keepThumbnails);
  useWhileOnline(items, keepTemplates);
  useEffect(() => {
    if (online) void keepDailyLists(membership, today);
  }, [online, membership, today]);
  useEffect(() => void trimKept(), [today]);
}
