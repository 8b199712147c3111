import type { Item } from '../../../domain/catalog/item';
import { ROLES } from '../../../domain/users/user';

export type SampleItem = Pick<
  Item,
  | 'sku'
  | 'name'
  | 'description'
  | 'category'
  | 'unitPrice'
  | 'priceBreaks'
  | 'stocked'
  | 'stockOnHand'
  | 'reorderPoint'
  | 'minQty'
  | 'maxQtyPerOrder'
  | 'qtyStep'
  | 'visibleToRoles'
> & { artworkSvgs: string[] };

interface Listing
  extends
    Pick<SampleItem, 'sku' | 'name' | 'description' | 'category' | 'unitPrice' | 'artworkSvgs'>,
    Partial<Pick<SampleItem, 'priceBreaks' | 'visibleToRoles'>> {
  /** The pack size is both the minimum and the step. */
  order: { pack: number; max: number };
  /** Left out for an item made to order. */
  stock?: { onHand: number; reorderAt: number };
}

export function sampleItem({ order, stock, ...listing }: Listing): SampleItem {
  return {
    priceBreaks: [],
    visibleToRoles: [...ROLES],
    minQty: order.pack,
    qtyStep: order.pack,
    maxQtyPerOrder: order.max,
    stocked: stock !== undefined,
    stockOnHand: stock?.onHand ?? 0,
    reorderPoint: stock?.reorderAt ?? 0,
    ...listing,
  };
}
