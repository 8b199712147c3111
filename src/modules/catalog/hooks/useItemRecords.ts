import type { Item } from '../../../../domain/catalog/item';
import { watchDoc } from '../../../common/api/firestore';
import { useArchivable, type ArchiveFilter } from '../../../common/hooks/useArchivable';
import { useLive, type Live } from '../../../common/hooks/useLive';
import type { Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { itemsOf } from '../services/catalogQueries';

/** For admins: items whatever roles they are visible to. */
export function useItemList(filter: ArchiveFilter): Paged<Item> {
  return useArchivable(itemsOf(useMembership().user.orgId), filter);
}

/** For admins: one item, even if it is archived or hidden from their catalog. */
export function useItemRecord(id: string): Live<Item | null> {
  return useLive(['itemRecord', id], watchDoc(itemsOf(useMembership().user.orgId), id));
}
