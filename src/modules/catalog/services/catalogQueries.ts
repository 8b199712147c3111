import { query, where, type CollectionReference } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import type { Item } from '../../../../domain/catalog/item';
import type { User } from '../../../../domain/users/user';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { activeOnly } from '../../../common/api/pages';
import { mapSource, type Source } from '../../../common/api/source';

export function itemsOf(orgId: string): CollectionReference<Item> {
  return orgCollection(orgId, 'items');
}

/** The rules allow this query only with both of its filters. */
export function watchCatalog({ orgId, role }: User): Source<Item[]> {
  const visible = query(
    activeOnly(itemsOf(orgId)),
    where('visibleToRoles', 'array-contains', role),
  );
  return mapSource(watchList(visible), items => sortBy(items, item => item.sortKey));
}
