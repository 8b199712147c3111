import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Job } from '../../../../domain/jobs/job';
import type { PrintFile } from '../../../../domain/personalisation/printFile';
import { downloadFile } from '../../../common/api/fileTransfer';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { appServices } from '../../../services/appServices';
import { useMembership } from '../../../stores/membership';
import { watchJob, watchPrintFiles } from '../services/printQueries';

export function usePrintFiles(orderId: string): Live<PrintFile[]> {
  const { orgId } = useMembership().user;
  return useLive(['printFilesOfOrder', orderId], watchPrintFiles(orgId, orderId));
}

export function usePrintJob({ id }: PrintFile): Live<Job | null> {
  return useLive(['printJob', id], watchJob(useMembership().user.orgId, id));
}

interface Download {
  start: () => void;
  /** From 0 to 1, or null while nothing is under way. */
  progress: number | null;
  problem: string | undefined;
}

/** Hands a stored file to the share sheet, or to a browser's downloads. */
export function useDownload(findFileId: () => Promise<string> | string): Download {
  const [share, onProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      onProgress(0);
      await appServices().files.shareFile(await downloadFile(await findFileId(), { onProgress }));
    },
  });
  return { start: mutate, progress: isPending ? share : null, problem: error?.message };
}
