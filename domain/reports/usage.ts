import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import { scaleHalfUp, type Amount } from '../money/amounts';
import { addDays } from '../time/calendar';
import {
  booksFor,
  cutInto,
  holds,
  isWholeMonths,
  lengthOf,
  previousRange,
  type DayRange,
} from './range';
import {
  NAMES_BOOK,
  rowsIn,
  splitKey,
  Tally,
  type BookPage,
  type Dimension,
  type NameRow,
  type RowKey,
} from './totals';

export interface Figures {
  spend: Amount;
  orders: number;
  units: number;
}

export const MEASURES = ['spend', 'orders', 'units', 'average'] as const;
export type Measure = (typeof MEASURES)[number];

export const MEASURE_NAMES: Record<Measure, string> = {
  spend: 'Spend',
  orders: 'Orders',
  units: 'Units',
  average: 'Average order',
};

export const GRAIN_NAMES = { day: 'day', isoWeek: 'week', month: 'month' } as const;
export type Grain = keyof typeof GRAIN_NAMES;

export interface Compared {
  current: Figures;
  previous: Figures;
}

export interface UsageRow extends Compared {
  id: string;
  name: string;
}

export interface UsageSpan extends Compared {
  range: DayRange;
}

export interface Usage extends UsageSpan {
  previousRange: DayRange;
  grain: Grain;
  overTime: UsageSpan[];
  /** Whatever was ordered in either period. */
  by: Record<Dimension, UsageRow[]>;
}

const NOTHING: Figures = { spend: 0, orders: 0, units: 0 };

export function measureOf(figures: Figures, measure: Measure): number {
  if (measure !== 'average') return figures[measure];
  return figures.orders > 0 ? scaleHalfUp(figures.spend, 1, figures.orders) : 0;
}

/** 0.25 is a quarter more than before. Null when there was nothing to compare with. */
export function changeIn({ current, previous }: Compared, measure: Measure): number | null {
  const before = measureOf(previous, measure);
  return before === 0 ? null : measureOf(current, measure) / before - 1;
}

export function rankedBy(rows: UsageRow[], measure: Measure): UsageRow[] {
  return orderBy(rows, [row => measureOf(row.current, measure), 'name'], ['desc', 'asc']);
}

/** `pages` must include those of `booksFor(range)`. */
export function figuresIn(range: DayRange, pages: BookPage[]): Map<RowKey, Figures> {
  const signs = booksFor(range);
  const tally = new Tally();
  for (const page of pages) {
    const sign = signs.get(page.book);
    if (sign) tally.add(rowsIn(page), sign);
  }
  return new Map(
    tally.rows().map(([key, spend, orders, units]) => [key, { spend, orders, units }]),
  );
}

export function usageBooks(range: DayRange): string[] {
  const periods = [range, previousRange(range)];
  return union([NAMES_BOOK], ...periods.map(period => [...booksFor(period).keys()]));
}

function grainFor(range: DayRange): Grain {
  const days = lengthOf(range);
  return days <= 45 ? 'day' : days <= 190 ? 'isoWeek' : 'month';
}

/** Each piece of the range, with the piece that stands in its place in the period before. */
function pairedPieces(range: DayRange, before: DayRange, grain: Grain): [DayRange, DayRange][] {
  const months = grain === 'month' && isWholeMonths(range) ? cutInto(before, grain) : [];
  const shift = -lengthOf(before);
  return cutInto(range, grain).map((piece, index) => [
    piece,
    months[index] ?? { from: addDays(piece.from, shift), to: addDays(piece.to, shift) },
  ]);
}

/** `pages` are those of `usageBooks(range)`. */
export function usageOf(range: DayRange, pages: BookPage[]): Usage {
  const before = previousRange(range);
  const [current, previous] = [figuresIn(range, pages), figuresIn(before, pages)];
  const nameRows = pages.flatMap(page => (page.book === NAMES_BOOK ? rowsIn<NameRow>(page) : []));
  const names = new Map(nameRows.map(([key, name]) => [key, name]));

  const rows = union([...current.keys()], [...previous.keys()]).map(key => {
    const [kind, id] = splitKey(key);
    return {
      kind,
      id,
      name: names.get(key) ?? '',
      current: current.get(key) ?? NOTHING,
      previous: previous.get(key) ?? NOTHING,
    };
  });
  const { day = [], item = [], department = [], location = [] } = groupBy(rows, row => row.kind);

  const sumOver = (span: DayRange, period: keyof Compared): Figures => {
    const days = day.filter(row => holds(span, row.id)).map(row => row[period]);
    return {
      spend: sumBy(days, 'spend'),
      orders: sumBy(days, 'orders'),
      units: sumBy(days, 'units'),
    };
  };
  const compare = (span: DayRange, earlier: DayRange): UsageSpan => ({
    range: span,
    current: sumOver(span, 'current'),
    previous: sumOver(earlier, 'previous'),
  });

  const grain = grainFor(range);
  return {
    ...compare(range, before),
    previousRange: before,
    grain,
    overTime: pairedPieces(range, before, grain).map(pair => compare(...pair)),
    by: { item, department, location },
  };
}
