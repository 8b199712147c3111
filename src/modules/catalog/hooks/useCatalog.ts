import { useMemo } from 'react';
import type { Item } from '../../../../domain/catalog/item';
import { useLive } from '../../../common/hooks/useLive';
import type { Loadable } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { watchCatalog } from '../services/catalogQueries';

/** Every item that the user's role may order, by name. */
export function useCatalog(): Loadable<Item[]> {
  const { user } = useMembership();
  return useLive(['catalog', user.role], watchCatalog(user));
}

export function useCatalogById(): Loadable<ReadonlyMap<string, Item>> {
  const { data: items, error, refetch } = useCatalog();
  const data = useMemo(() => items && new Map(items.map(item => [item.id, item])), [items]);
  return { data, error, refetch };
}
