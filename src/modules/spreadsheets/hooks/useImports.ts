import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  listImportColumnsCall,
  listImportKindsCall,
  listRefusedRowsCall,
  previewImportCall,
} from '../../../../domain/spreadsheets/contracts';
import type {
  ImportColumn,
  ImportKindSummary,
  ImportPreview,
  ImportRequest,
  ImportRun,
  RowReport,
} from '../../../../domain/spreadsheets/imports';
import { MINUTE, SECOND } from '../../../../domain/time/durations';
import { callServer } from '../../../common/api/callServer';
import { queryCache } from '../../../common/api/queryCache';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { watchImport, watchRecentImports } from '../services/importQueries';

/** No listener keeps these current, so they are asked for again each time that they are shown. */
const SHORT_LIVED = { staleTime: 2 * SECOND, gcTime: MINUTE, refetchOnWindowFocus: false };

export function useImportKinds(): UseQueryResult<ImportKindSummary[]> {
  return useQuery({
    queryKey: ['importKinds'],
    queryFn: () => callServer(listImportKindsCall, {}),
  });
}

export function useImportColumns(kind: string): UseQueryResult<ImportColumn[]> {
  return useQuery({
    ...SHORT_LIVED,
    queryKey: ['importColumns', kind],
    queryFn: () => callServer(listImportColumnsCall, { kind }),
  });
}

const previewQuery = (request: ImportRequest) => ({
  ...SHORT_LIVED,
  queryKey: ['importPreview', request],
  queryFn: () => callServer(previewImportCall, request),
});

export function loadImportPreview(request: ImportRequest): Promise<ImportPreview> {
  return queryCache.fetchQuery(previewQuery(request));
}

/** A preview ends with its screen: any import or edit that follows would put it out of date. */
export function useImportPreview(request: ImportRequest): UseQueryResult<ImportPreview> {
  const { fileId } = request;
  useEffect(
    () => () => queryCache.removeQueries({ queryKey: ['importPreview', { fileId }] }),
    [fileId],
  );
  return useQuery({ ...previewQuery(request), placeholderData: keepPreviousData });
}

export function useRecentImports(): Live<ImportRun[]> {
  return useLive(['recentImports'], watchRecentImports(useMembership().user.orgId));
}

export function useImportRun(importId: string): Live<ImportRun | null> {
  return useLive(['import', importId], watchImport(useMembership().user.orgId, importId));
}

export function useRefusedRows({ id, done, total }: ImportRun): UseQueryResult<RowReport[]> {
  return useQuery({
    queryKey: ['refusedRows', id],
    queryFn: done < total ? skipToken : () => callServer(listRefusedRowsCall, { importId: id }),
  });
}
