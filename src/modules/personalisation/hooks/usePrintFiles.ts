import type { Job } from '../../../../domain/jobs/job';
import type { PrintFile } from '../../../../domain/personalisation/printFile';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { watchJob, watchPrintFiles } from '../services/printQueries';

export function usePrintFiles(orderId: string): Live<PrintFile[]> {
  const { orgId } = useMembership().user;
  return useLive(['printFilesOfOrder', orderId], watchPrintFiles(orgId, orderId));
}

export function usePrintJob({ id }: PrintFile): Live<Job | null> {
  return useLive(['printJob', id], watchJob(useMembership().user.orgId, id));
}

export { useDownload } from '../../../common/hooks/useDownload';
