import type { DataList } from '../../../../domain/personalisation/dataList';
import { useArchivable, type ArchiveFilter } from '../../../common/hooks/useArchivable';
import type { Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { dataListsOf } from '../services/printQueries';

export function useDataLists(filter: ArchiveFilter): Paged<DataList> {
  return useArchivable(dataListsOf(useMembership().user.orgId), filter);
}
