import { utf8toString } from '@exodus/bytes/utf8.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { RunCheck } from '../../../../domain/personalisation/contracts';
import type { DataRow, DataRun } from '../../../../domain/personalisation/dataRun';
import { countOf } from '../../../../domain/words';
import { useFiles } from '../../../common/hooks/useFiles';
import type { Loadable } from '../../../common/ui';
import { runCheckQuery } from '../services/artworkQueries';

export interface CheckedRun extends Loadable<RunCheck> {
  finished: boolean;
  /** Says how many rows failed, if any have so far. */
  failure: string | null;
}

export function useRunCheck(...subject: Parameters<typeof runCheckQuery>): CheckedRun {
  const { data, error, refetch } = useQuery(runCheckQuery(...subject));
  const failed = data?.failing.length ?? 0;
  return {
    data,
    error,
    refetch,
    finished: data !== undefined && data.nextRow === data.run.rowCount,
    failure: failed > 0 ? `${countOf(failed, 'row')} cannot be printed` : null,
  };
}

export function useRunRows(run: DataRun | null | undefined, orderId?: string): Loadable<DataRow[]> {
  const { data: files, error, refetch } = useFiles(run ? [run.fileId] : [], orderId);
  const bytes = run ? files?.get(run.fileId)?.bytes : undefined;
  const data = useMemo(() => bytes && (JSON.parse(utf8toString(bytes)) as DataRow[]), [bytes]);
  return { data, error, refetch };
}
