import { LIMITS } from '../limits';
import { formatCount } from '../words';
import { shelfCount, type StockChangeKind, type StockLevel } from './stockLevel';

/** The changes that an admin makes by hand. Orders make the others. */
export const ADJUSTMENT_KINDS = ['receive', 'count', 'writeOff'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export interface StockAdjustment {
  kind: AdjustmentKind;
  /** Units moved; for a count, units found on the shelf. */
  qty: number;
  reason: string;
}

const CHANGE_VERBS: Record<StockChangeKind, string> = {
  receive: 'Received',
  count: 'Counted',
  writeOff: 'Wrote off',
  reserve: 'Reserved',
  release: 'Released',
  ship: 'Shipped',
};

/** "Received 500". */
export function describeStockChange({ kind, qty }: { kind: StockChangeKind; qty: number }): string {
  return `${CHANGE_VERBS[kind]} ${formatCount(qty)}`;
}

export function adjustmentProblem(
  level: StockLevel,
  { kind, qty }: Omit<StockAdjustment, 'reason'>,
): string | null {
  const shelf = shelfCount(level);
  if (!Number.isInteger(qty) || qty < 0) return 'Enter a whole number';
  if (kind !== 'count' && qty === 0) return 'Enter at least 1';
  if (kind === 'writeOff' && qty > shelf) return `The shelf holds only ${formatCount(shelf)}`;
  if (qty + (kind === 'receive' ? shelf : 0) > LIMITS.quantity) {
    return `An item's stock can be at most ${formatCount(LIMITS.quantity)}`;
  }
  return null;
}
