import type { UnitPrice } from '../money/amounts';
import type { Editable } from '../records';
import type { StockLevel } from '../stock/stockLevel';
import type { Role } from '../users/user';
import type { QuantityRules } from './quantity';

export interface PriceBreak {
  fromQty: number;
  unitPrice: UnitPrice;
}

export interface Item extends Editable, QuantityRules, StockLevel {
  sku: string;
  name: string;
  description: string;
  category: string;
  imageUrls: string[];
  unitPrice: UnitPrice;
  /** In rising order of quantity. */
  priceBreaks: PriceBreak[];
  /** False for an item made to order, which has no stock figure or alert. */
  stocked: boolean;
  reorderPoint: number;
  /** Where the warehouse keeps it, for pick lists. Blank if nobody said. */
  binLocation: string;
  visibleToRoles: Role[];
  templateId: string | null;
  active: boolean;
}

export function isVisibleTo(item: Item, role: Role): boolean {
  return item.active && item.visibleToRoles.includes(role);
}

export function isLowStock(item: Pick<Item, 'stocked' | 'stockOnHand' | 'reorderPoint'>): boolean {
  return item.stocked && item.stockOnHand <= item.reorderPoint;
}

/** `qty` is the item's sum over the whole order. */
export function unitPriceAt(item: Pick<Item, 'unitPrice' | 'priceBreaks'>, qty: number): UnitPrice {
  return item.priceBreaks.reduce(
    (price, next) => (qty >= next.fromQty ? next.unitPrice : price),
    item.unitPrice,
  );
}
