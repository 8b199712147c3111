import type { QueryKey } from '@tanstack/react-query';
import type { Organisation } from '../../../../domain/organisation/organisation';
import { queryCache } from '../../../common/api/queryCache';
import { readKept } from '../../../common/offline/queryCopy';
import { applyBranding } from '../../../stores/brandingStore';
import type { Identity } from '../../../stores/sessionStore';

/** The queries that every start needs. */
export function openingKeys({
  id,
  orgId,
  role,
}: Identity): Record<'me' | 'organisation' | 'catalog', QueryKey> {
  return { me: ['me', id], organisation: ['organisation', orgId], catalog: ['catalog', role] };
}

async function putInCache<T>(queryKey: QueryKey): Promise<T | undefined> {
  const kept = await readKept<T>(queryKey);
  if (!kept || queryCache.getQueryState(queryKey)) return undefined;
  queryCache.setQueryData(queryKey, kept);
  // The first screen to show it then asks the server.
  void queryCache.invalidateQueries({ queryKey, exact: true });
  return kept;
}

/** Reads the copy while the screens' code loads, so that they are drawn once, whole and branded. */
export async function readOpeningData(identity: Identity): Promise<void> {
  const { me, organisation, catalog } = openingKeys(identity);
  const [brand] = await Promise.all([
    putInCache<Organisation>(organisation),
    putInCache(me),
    putInCache(catalog),
  ]);
  if (brand) applyBranding(brand);
}
