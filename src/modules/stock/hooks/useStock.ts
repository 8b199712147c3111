import type { Item } from '../../../../domain/catalog/item';
import type { StockAlert, StockEntry } from '../../../../domain/stock/stockLevel';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { openAlerts, stockedItems, stockHistory } from '../services/stockQueries';

export function useStockedItems(search: string): Paged<Item> {
  return usePaged(['stockedItems', search], stockedItems(useMembership().user.orgId, search));
}

/** Newest first. */
export function useOpenAlerts(): Paged<StockAlert> {
  return usePaged(['openStockAlerts'], openAlerts(useMembership().user.orgId));
}

/** Newest first. */
export function useStockHistory(itemId: string): Paged<StockEntry> {
  return usePaged(['stockHistory', itemId], stockHistory(useMembership().user.orgId, itemId));
}
