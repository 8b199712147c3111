import type { DataList } from '../../../../domain/personalisation/dataList';
import { watchDoc } from '../../../common/api/firestore';
import { useArchivable, type ArchiveFilter } from '../../../common/hooks/useArchivable';
import { useLive, type Live } from '../../../common/hooks/useLive';
import type { Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { dataListsOf } from '../services/dataListQueries';

export function useDataLists(filter: ArchiveFilter): Paged<DataList> {
  return useArchivable(dataListsOf(useMembership().user.orgId), filter);
}

export function useActiveDataLists(search: string): Paged<DataList> {
  return useDataLists({ search, active: true });
}

export function useDataList(id: string | null): Live<DataList | null> {
  const { orgId } = useMembership().user;
  return useLive(['dataList', id], id ? watchDoc(dataListsOf(orgId), id) : null);
}
