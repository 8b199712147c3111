import type { Item } from '../../../../domain/catalog/item';
import { allSources, mapSource, type Source } from '../../../common/api/source';
import {
  EMPTY_FEED,
  followChanges,
  type Feed,
  type FeedServer,
  type Stamped,
} from '../../../common/offline/changeFeed';

/** The rules keep a hidden item out of every query, so its going is a feed of its own. */
export interface CatalogFeeds {
  /** By name. */
  items: Feed<Item>;
  withdrawals: Feed<Stamped>;
}

function listed(items: Item[], withdrawals: Stamped[]): Item[] {
  const withdrawnAt = new Map(withdrawals.map(({ id, updatedAt }) => [id, updatedAt]));
  // An item that lost only some other role arrives with the same stamp as its withdrawal.
  return items
    .filter(({ id, updatedAt }) => updatedAt >= (withdrawnAt.get(id) ?? updatedAt))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : a.sortKey > b.sortKey ? 1 : 0));
}

export function followCatalog(
  servers: { items: FeedServer<Item>; withdrawals: FeedServer<Stamped> },
  held: CatalogFeeds = { items: EMPTY_FEED, withdrawals: EMPTY_FEED },
): Source<CatalogFeeds> {
  const both = allSources<Feed<Stamped>>([
    followChanges(servers.items, held.items),
    followChanges(servers.withdrawals, held.withdrawals),
  ]) as Source<[Feed<Item>, Feed<Stamped>]>;
  return mapSource(both, ([items, withdrawals]) => ({
    items: { ...items, rows: listed(items.rows, withdrawals.rows) },
    withdrawals,
  }));
}
