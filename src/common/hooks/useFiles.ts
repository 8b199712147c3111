import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray, toByteArray } from 'base64-js';
import type { OutgoingFile } from '../../services/files';
import { downloadFile } from '../api/fileTransfer';
import { keptOrFetched } from '../offline/queryCopy';
import type { Loadable } from '../ui';

type Named = readonly [id: string, file: OutgoingFile];

export async function loadFile(id: string, orderId: string | null): Promise<Named> {
  const { base64, ...file } = await keptOrFetched(['file', id], async () => {
    const { bytes, ...downloaded } = await downloadFile(id, { orderId });
    return { ...downloaded, base64: fromByteArray(bytes) };
  });
  return [id, { ...file, bytes: toByteArray(base64) }];
}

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
      queryFn: () => loadFile(id, orderId),
    })),
    combine: byId,
  });
}
