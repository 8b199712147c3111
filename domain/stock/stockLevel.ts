import type { Instant } from '../records';

export interface StockLevel {
  /** Free to order. */
  stockOnHand: number;
  /** Promised to approved orders that have not shipped. */
  reserved: number;
  /** Reserved units that a count did not find on the shelf. */
  shortfall: number;
}

export type StockChangeKind = 'reserve' | 'release' | 'ship' | 'receive' | 'count' | 'writeOff';

export interface StockEntry {
  id: string;
  itemId: string;
  kind: StockChangeKind;
  /** Units moved; for a count, units found. */
  qty: number;
  /** The change in free stock. */
  change: number;
  level: StockLevel;
  reason: string;
  orderId: string | null;
  orderNumber: string | null;
  actorName: string;
  at: Instant;
}

export interface StockAlert {
  /** The item's id while unresolved, so that an item has one open alert at most. */
  id: string;
  itemId: string;
  itemName: string;
  level: number;
  createdAt: Instant;
  resolved: boolean;
}

export function shelfCount({ stockOnHand, reserved, shortfall }: StockLevel): number {
  return stockOnHand + reserved - shortfall;
}

function levelOf(shelf: number, reserved: number): StockLevel {
  const spare = Math.max(shelf, 0) - reserved;
  return { stockOnHand: Math.max(spare, 0), reserved, shortfall: Math.max(-spare, 0) };
}

export function levelAfter(level: StockLevel, kind: StockChangeKind, qty: number): StockLevel {
  const shelf = shelfCount(level);
  switch (kind) {
    case 'reserve':
      return levelOf(shelf, level.reserved + qty);
    case 'release':
      return levelOf(shelf, level.reserved - qty);
    case 'ship':
      return levelOf(shelf - qty, level.reserved - qty);
    case 'receive':
      return levelOf(shelf + qty, level.reserved);
    case 'writeOff':
      return levelOf(shelf - qty, level.reserved);
    case 'count':
      return levelOf(qty, level.reserved);
  }
}
