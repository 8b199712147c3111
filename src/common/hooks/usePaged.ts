import {
  hashKey,
  useQueries,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useOnline } from '../api/connection';
import { failureOf } from '../api/failureOf';
import { listenInto } from '../api/liveQueries';
import { endOf, listedFrom, watchPage, type Cursor, type Listing, type Pages } from '../api/pages';
import { queryCache } from '../api/queryCache';
import { readKeptRows } from '../offline/queryCopy';
import type { Loadable } from '../ui/Loaded';

export interface Paged<T> {
  /** With both data and an error, it is a later page that failed. */
  pages: Loadable<Pages<T>>;
  loadingMore?: boolean;
  loadMore: () => void;
}

function joined<T extends { id: string }>(
  results: UseQueryResult<Pages<T>>[],
): Omit<Paged<T>, 'loadMore'> {
  const missing = results.findIndex(({ data }) => !data);
  const whole = missing === -1;
  const rows = (whole ? results : results.slice(0, missing)).flatMap(
    ({ data }) => data?.rows ?? [],
  );
  const hasMore = !whole || results.at(-1)?.data?.hasMore === true;
  const failure = failureOf(results);
  return {
    pages: {
      // A row that moves between pages is in both for a moment.
      data: missing === 0 ? undefined : { rows: uniqBy(rows, row => row.id), hasMore },
      ...failure,
    },
    loadingMore: missing > 0 && !failure.error,
  };
}

/**
 * A live list, read a page at a time. A new key starts again from the first page. Offline, a
 * listing with `matches` is answered from all the rows that the device holds.
 */
export function usePaged<T extends { id: string }>(key: QueryKey, listing: Listing<T>): Paged<T> {
  const list = hashKey(key);
  const [reached, setReached] = useState({ list, cursors: [] as Cursor[] });
  const cursors = reached.list === list ? reached.cursors : [];

  const queries = [null, ...cursors].map((start, index) => {
    const openEnded = [...key, start ? [start] : []];
    const asFirstRead = queryCache.getQueryData<Pages<T>>(openEnded);
    // A page is read again, up to the next one's start, only once a change has moved its end.
    const next = cursors[index];
    const end = next && !isEqual(next, endOf(asFirstRead, listing)) ? next : null;
    const queryKey = end ? [...key, [start, end]] : openEnded;
    const queryFn = (): Promise<Pages<T>> => listenInto(queryKey, watchPage(listing, start, end));
    return { queryKey, queryFn, placeholderData: asFirstRead };
  });
  const live = useQueries({ queries, combine: joined<T> });

  const fromDevice = !useOnline() && listing.matches !== undefined;
  const held = useQuery({
    queryKey: ['keptRows', key[0]],
    queryFn: () => readKeptRows<T>(key),
    enabled: fromDevice,
    staleTime: 0,
  }).data;
  const pages =
    fromDevice && held?.length ? { ...live.pages, data: listedFrom(held, listing) } : live.pages;

  const loadMore = (): void => {
    const next = endOf(pages.data, listing);
    if (!next || live.loadingMore) return;
    if (cursors.some(cursor => isEqual(cursor, next))) pages.refetch();
    else setReached({ list, cursors: [...cursors, next] });
  };
  return { ...live, pages, loadMore };
}
