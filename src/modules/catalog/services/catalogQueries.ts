import { query, where, type CollectionReference } from 'firebase/firestore';
import type { Item } from '../../../../domain/catalog/item';
import type { User } from '../../../../domain/users/user';
import { feedServer } from '../../../common/api/feedServer';
import { orgCollection } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import type { Source } from '../../../common/api/source';
import type { Stamped } from '../../../common/offline/changeFeed';
import { followCatalog, type CatalogFeeds } from './catalogFeeds';

export function itemsOf(orgId: string): CollectionReference<Item> {
  return orgCollection(orgId, 'items');
}

export function watchCatalog({ orgId, role }: User, held?: CatalogFeeds): Source<CatalogFeeds> {
  // The rules allow this query only with both of its filters.
  const visible = query(
    activeOnly(itemsOf(orgId)),
    where('visibleToRoles', 'array-contains', role),
  ).withConverter<Item>({
    toFirestore: item => item,
    // The server's search keys are half of an item's size, and a device has its own search.
    fromFirestore: snapshot => ({ ...(snapshot.data() as Item), searchKeys: [] }),
  });
  const withdrawals = feedServer(orgCollection<Stamped>(orgId, 'withdrawals'));
  return followCatalog({ items: feedServer(visible), withdrawals }, held);
}
