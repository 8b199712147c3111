import clamp from 'lodash/clamp';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import type { Item } from '../catalog/item';
import { lineAmount, type Amount } from '../money/amounts';
import type { Organisation } from '../organisation/organisation';
import { shelfCount } from '../stock/stockLevel';
import { dayOf, type Day } from '../time/calendar';
import { lastDays, lengthOf, type DayRange } from './range';
import { rowKey, type RowKey } from './totals';
import type { Figures } from './usage';

export const RECENT_WEEKS = 12;
/** Less cover than this leaves little time to reprint. */
export const SHORT_COVER_WEEKS = 4;

export interface StockCover {
  id: string;
  item: Item;
  /** What is on the shelf, at the item's unit price. */
  value: Amount;
  weeklyUse: number;
  /** How long the free stock lasts. Null for an item that is made to order or not being used. */
  weeks: number | null;
}

export function recentRange(today: Day): DayRange {
  return lastDays(RECENT_WEEKS * 7, today);
}

export function runsOutSoon({ weeks }: StockCover): boolean {
  return weeks !== null && weeks < SHORT_COVER_WEEKS;
}

export function isUnordered({ weeklyUse }: StockCover): boolean {
  return weeklyUse === 0;
}

/** What runs out first comes first. `recent` holds the figures of `recentRange(today)`. */
export function stockCoverOf(
  items: Item[],
  recent: ReadonlyMap<RowKey, Figures>,
  { createdAt, timeZone, currency }: Pick<Organisation, 'createdAt' | 'timeZone' | 'currency'>,
  today: Day,
): StockCover[] {
  // Averaging a new organisation's use over weeks before it existed would overstate its cover.
  const age = lengthOf({ from: dayOf(createdAt, timeZone), to: today });
  const weeksOfUse = clamp(age / 7, 1, RECENT_WEEKS);
  const rows = items.map(item => {
    const weeklyUse = (recent.get(rowKey('item', item.id))?.units ?? 0) / weeksOfUse;
    return {
      id: item.id,
      item,
      value: item.stocked ? lineAmount(shelfCount(item), item.unitPrice, currency) : 0,
      weeklyUse,
      weeks: item.stocked && weeklyUse > 0 ? round(item.stockOnHand / weeklyUse, 1) : null,
    };
  });
  return sortBy(rows, [row => row.weeks ?? Infinity, row => -row.value, row => row.item.sortKey]);
}
