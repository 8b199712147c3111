import { query, where } from 'firebase/firestore';
import type { PrintFile } from '../../../../domain/personalisation/printFile';
import { orgCollection, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

export function watchPrintFiles(orgId: string, orderId: string): Source<PrintFile[]> {
  const printFiles = orgCollection<PrintFile>(orgId, 'printFiles');
  return watchList(query(printFiles, where('orderId', '==', orderId)));
}
