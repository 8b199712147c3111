import type { Item } from '../../../../domain/catalog/item';
import { formatCount } from '../../../../domain/words';

export function stockWords({ stocked, stockOnHand }: Item): string {
  if (!stocked) return 'Made to order';
  return stockOnHand === 0 ? 'Out of stock' : `${formatCount(stockOnHand)} in stock`;
}
