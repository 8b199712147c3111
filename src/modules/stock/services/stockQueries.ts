import { query, where } from 'firebase/firestore';
import type { Item } from '../../../../domain/catalog/item';
import type { StockAlert, StockEntry } from '../../../../domain/stock/stockLevel';
import { orgCollection } from '../../../common/api/firestore';
import { activeOnly, alphabetical, type Listing } from '../../../common/api/pages';
import { itemsOf } from '../../catalog/services/catalogQueries';

export function stockedItems(orgId: string, search: string): Listing<Item> {
  return alphabetical(query(activeOnly(itemsOf(orgId)), where('stocked', '==', true)), search);
}

export function openAlerts(orgId: string): Listing<StockAlert> {
  const alerts = orgCollection<StockAlert>(orgId, 'stockAlerts');
  const records = query(alerts, where('resolved', '==', false));
  return { records, by: 'createdAt', direction: 'desc' };
}

export function stockHistory(orgId: string, itemId: string): Listing<StockEntry> {
  const entries = orgCollection<StockEntry>(orgId, 'stockEntries');
  return { records: query(entries, where('itemId', '==', itemId)), by: 'at', direction: 'desc' };
}
