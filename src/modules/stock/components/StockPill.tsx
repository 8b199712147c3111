import type { ReactElement } from 'react';
import { isLowStock, type Item } from '../../../../domain/catalog/item';
import { formatCount } from '../../../../domain/words';
import { Pill } from '../../../common/ui';

/** Nothing while stock is above the reorder point. */
export function StockPill({ item }: { item: Item }): ReactElement | null {
  if (!isLowStock(item)) return null;
  if (item.stockOnHand > 0) return <Pill label="Low stock" mood="caution" />;
  const label = item.shortfall > 0 ? `${formatCount(item.shortfall)} short` : 'Out of stock';
  return <Pill label={label} mood="danger" />;
}
