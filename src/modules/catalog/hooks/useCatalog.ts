import type { Item } from '../../../../domain/catalog/item';
import { lastKnown } from '../../../common/api/liveQueries';
import { queryCache } from '../../../common/api/queryCache';
import { awaitedSource } from '../../../common/api/source';
import { useLive } from '../../../common/hooks/useLive';
import type { Loadable } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { openingKeys } from '../../offline/services/openingData';
import { watchCatalog } from '../services/catalogQueries';

// Unchanged items already keep their identity, so comparing thousands of them would gain nothing.
queryCache.setQueryDefaults(['catalog'], { structuralSharing: false });

/** Every item that the user's role may order, by name. */
export function useCatalog(): Loadable<Item[]> {
  const { user } = useMembership();
  const key = openingKeys(user).catalog;
  const changes = awaitedSource(async () => watchCatalog(user, await lastKnown(key)));
  const { data, error, refetch } = useLive(key, changes);
  return { data: data?.items.rows, error, refetch };
}

const indexes = new WeakMap<Item[], ReadonlyMap<string, Item>>();

function byId(items: Item[]): ReadonlyMap<string, Item> {
  const index = indexes.get(items) ?? new Map(items.map(item => [item.id, item]));
  indexes.set(items, index);
  return index;
}

export function useCatalogById(): Loadable<ReadonlyMap<string, Item>> {
  const { data, error, refetch } = useCatalog();
  return { data: data && byId(data), error, refetch };
}
