import { hashKey, keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { listenInto } from '../api/liveQueries';
import { watchPages, type Cursor, type Listing, type Pages } from '../api/pages';
import type { Live } from './useLive';

export interface Paged<T> {
  pages: Live<Pages<T>>;
  loadMore: () => void;
}

/** A live list, read a page at a time. A new key starts again from the first page. */
export function usePaged<T extends { id: string }>(key: QueryKey, listing: Listing<T>): Paged<T> {
  const list = hashKey(key);
  const [reached, setReached] = useState({ list, cursors: [] as Cursor[] });
  const cursors = reached.list === list ? reached.cursors : [];

  const queryKey = [...key, cursors];
  const pages = useQuery({
    queryKey,
    queryFn: () => listenInto(queryKey, watchPages(listing, cursors)),
    placeholderData: cursors.length > 0 ? keepPreviousData : undefined,
  });

  const loadMore = (): void => {
    const last = pages.data?.rows.at(-1);
    if (!last || !pages.data?.hasMore || pages.isPlaceholderData) return;
    setReached({ list, cursors: [...cursors, [last[listing.by], last.id]] });
  };
  return { pages, loadMore };
}
