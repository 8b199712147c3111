import type { PrintFile } from '../../../../domain/personalisation/printFile';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { watchPrintFiles } from '../services/printQueries';

export function usePrintFiles(orderId: string): Live<PrintFile[]> {
  const { orgId } = useMembership().user;
  return useLive(['printFilesOfOrder', orderId], watchPrintFiles(orgId, orderId));
}
