import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { OutgoingFile } from '../../services/files';
import { downloadFile } from '../api/fileTransfer';
import type { Loadable } from '../ui';

type Named = readonly [id: string, file: OutgoingFile];

function byId(results: UseQueryResult<Named>[]): Loadable<ReadonlyMap<string, OutgoingFile>> {
  const loaded = results.flatMap(({ data }) => (data ? [data] : []));
  const failed = results.filter(result => result.error);
  return {
    data: loaded.length === results.length ? new Map(loaded) : undefined,
    error: failed[0]?.error ?? null,
    refetch: () => failed.map(result => result.refetch()),
  };
}

/** Stored files by id, once all have arrived. Someone else's are read through `orderId`. */
export function useFiles(
  ids: string[],
  orderId: string | null = null,
): Loadable<ReadonlyMap<string, OutgoingFile>> {
  return useQueries({
    queries: [...new Set(ids)].map(id => ({
      queryKey: ['file', id],
      queryFn: async (): Promise<Named> => [id, await downloadFile(id, { orderId })],
    })),
    combine: byId,
  });
}
