import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { listenInto } from '../api/liveQueries';
import type { Source } from '../api/source';

export type Live<T> = UseQueryResult<T>;

/** Server data that stays current while shown. A null source waits. */
export function useLive<T>(queryKey: QueryKey, source: Source<T> | null): Live<T> {
  return useQuery({ queryKey, queryFn: source ? () => listenInto(queryKey, source) : skipToken });
}
