import type { CollectionReference } from 'firebase/firestore';
import type { DataList } from '../../../../domain/personalisation/dataList';
import { orgCollection } from '../../../common/api/firestore';

export function dataListsOf(orgId: string): CollectionReference<DataList> {
  return orgCollection(orgId, 'dataLists');
}
