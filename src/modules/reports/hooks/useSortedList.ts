import { hashKey, keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { limit, query, type Query } from 'firebase/firestore';
import { useState } from 'react';
import { watchList } from '../../../common/api/firestore';
import { listenInto } from '../../../common/api/liveQueries';
import { mapSource } from '../../../common/api/source';
import type { Paged } from '../../../common/hooks/usePaged';

const FIRST_ROWS = 40;

/**
 * The live start of a query that is sorted by several fields, where `usePaged` takes one. It
 * doubles as it is scrolled, so it reads at most twice what it shows.
 */
export function useSortedList<T>(key: QueryKey, sorted: Query<T>): Paged<T> {
  const list = hashKey(key);
  const [reached, setReached] = useState({ list, count: FIRST_ROWS });
  const count = reached.list === list ? reached.count : FIRST_ROWS;

  const queryKey = [...key, count];
  const source = mapSource(watchList(query(sorted, limit(count))), rows => ({
    rows,
    hasMore: rows.length === count,
  }));
  const pages = useQuery({
    queryKey,
    queryFn: () => listenInto(queryKey, source),
    placeholderData: count > FIRST_ROWS ? keepPreviousData : undefined,
  });

  const loadMore = (): void => {
    if (pages.data?.hasMore && !pages.isPlaceholderData) setReached({ list, count: count * 2 });
  };
  return { pages, loadingMore: pages.isPlaceholderData, loadMore };
}
