import { query, where, type CollectionReference } from 'firebase/firestore';
import type { Job } from '../../../../domain/jobs/job';
import type { DataList } from '../../../../domain/personalisation/dataList';
import type { PrintFile } from '../../../../domain/personalisation/printFile';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import type { Source } from '../../../common/api/source';

export function watchPrintFiles(orgId: string, orderId: string): Source<PrintFile[]> {
  const printFiles = orgCollection<PrintFile>(orgId, 'printFiles');
  return watchList(query(printFiles, where('orderId', '==', orderId)));
}

export function watchJob(orgId: string, id: string): Source<Job | null> {
  return watchDoc(orgCollection<Job>(orgId, 'jobs'), id);
}

export function dataListsOf(orgId: string): CollectionReference<DataList> {
  return orgCollection(orgId, 'dataLists');
}
