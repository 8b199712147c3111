import { hashKey, keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '../api/connection';
import { listenInto } from '../api/liveQueries';
import { listedFrom, watchPages, type Cursor, type Listing, type Pages } from '../api/pages';
import { readKeptRows } from '../offline/queryCopy';
import type { Live } from './useLive';

export interface Paged<T> {
  pages: Live<Pages<T>>;
  loadMore: () => void;
}

/**
 * A live list, read a page at a time. A new key starts again from the first page. Offline, a
 * listing with `matches` is answered from all the rows that the device holds.
 */
export function usePaged<T extends { id: string }>(key: QueryKey, listing: Listing<T>): Paged<T> {
  const list = hashKey(key);
  const [reached, setReached] = useState({ list, cursors: [] as Cursor[] });
  const cursors = reached.list === list ? reached.cursors : [];

  const queryKey = [...key, cursors];
  const live = useQuery({
    queryKey,
    queryFn: () => listenInto(queryKey, watchPages(listing, cursors)),
    placeholderData: cursors.length > 0 ? keepPreviousData : undefined,
  });

  const fromDevice = !useOnline() && listing.matches !== undefined;
  const held = useQuery({
    queryKey: ['keptRows', key[0]],
    queryFn: () => readKeptRows<T>(key),
    enabled: fromDevice,
    staleTime: 0,
  }).data;
  const pages =
    fromDevice && held?.length
      ? ({ ...live, data: listedFrom(held, listing) } as Live<Pages<T>>)
      : live;

  const loadMore = (): void => {
    const last = pages.data?.rows.at(-1);
    if (!last || !pages.data?.hasMore || pages.isPlaceholderData) return;
    setReached({ list, cursors: [...cursors, [last[listing.by], last.id]] });
  };
  return { pages, loadMore };
}
