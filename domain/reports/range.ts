import partition from 'lodash/partition';
import times from 'lodash/times';
import moment from 'moment';
import { addDays, DAY_FORMAT, daysBetween, type Day, type Month } from '../time/calendar';
import { formatDay } from '../time/format';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const LONGEST_RANGE_DAYS = 731;

export const PRESETS = [
  'today',
  'last7',
  'last30',
  'last90',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisYear',
  'last12Months',
] as const;
export type Preset = (typeof PRESETS)[number];

export const PRESET_NAMES: Record<Preset, string> = {
  today: 'Today',
  last7: 'Last 7 days',
  last30: 'Last 30 days',
  last90: 'Last 90 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisQuarter: 'This quarter',
  thisYear: 'This year',
  last12Months: 'Last 12 months',
};

export type CalendarUnit = 'day' | 'isoWeek' | 'month' | 'quarter' | 'year';

export function monthOfDay(day: Day): Month {
  return day.slice(0, 7);
}

function addMonths(day: Day, months: number): Day {
  return moment.utc(day).add(months, 'months').format(DAY_FORMAT);
}

/** The whole week, month, quarter or year that holds `day`. */
export function unitAround(day: Day, unit: CalendarUnit): DayRange {
  const start = moment.utc(day).startOf(unit);
  return { from: start.format(DAY_FORMAT), to: start.endOf(unit).format(DAY_FORMAT) };
}

export function lastDays(count: number, to: Day): DayRange {
  return { from: addDays(to, 1 - count), to };
}

export function lengthOf({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

export function holds({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}

export function presetRange(preset: Preset, today: Day): DayRange {
  const soFar = (unit: CalendarUnit): DayRange => ({ ...unitAround(today, unit), to: today });
  switch (preset) {
    case 'today':
      return soFar('day');
    case 'last7':
      return lastDays(7, today);
    case 'last30':
      return lastDays(30, today);
    case 'last90':
      return lastDays(90, today);
    case 'thisMonth':
      return soFar('month');
    case 'lastMonth':
      return unitAround(addMonths(today, -1), 'month');
    case 'thisQuarter':
      return soFar('quarter');
    case 'thisYear':
      return soFar('year');
    case 'last12Months':
      return { from: addDays(addMonths(today, -12), 1), to: today };
  }
}

export function rangeProblem(range: DayRange): string | null {
  if (range.to < range.from) return 'This is before the first day';
  if (range.from < '2000' || range.to >= '3000') return 'Choose dates from 2000 to 2999';
  return lengthOf(range) > LONGEST_RANGE_DAYS ? 'Choose at most two years' : null;
}

/** Cuts a range at the calendar's edges, so its first and last pieces may be short. */
export function cutInto(range: DayRange, unit: CalendarUnit): DayRange[] {
  const pieces: DayRange[] = [];
  for (let from = range.from; ;) {
    const to = unit === 'day' ? from : unitAround(from, unit).to;
    if (to >= range.to) return [...pieces, { from, to: range.to }];
    pieces.push({ from, to });
    from = addDays(to, 1);
  }
}

export function isWholeMonths({ from, to }: DayRange): boolean {
  return from === unitAround(from, 'month').from && to === unitAround(to, 'month').to;
}

/** As many days just before the range, or as many months when it is whole months. */
export function previousRange(range: DayRange): DayRange {
  const to = addDays(range.from, -1);
  if (!isWholeMonths(range)) return lastDays(lengthOf(range), to);
  return { from: addMonths(range.from, -cutInto(range, 'month').length), to };
}

function daysOfMonth(month: Month): Day[] {
  const count = moment.utc(month).daysInMonth();
  return times(count, index => `${month}-${String(index + 1).padStart(2, '0')}`);
}

/**
 * The fewest books whose totals make up a range, each with the sign to add it by. Most of a
 * month is that month less its other days.
 */
export function booksFor(range: DayRange): Map<string, 1 | -1> {
  const books = new Map<string, 1 | -1>();
  for (const piece of cutInto(range, 'month')) {
    const month = monthOfDay(piece.from);
    const [inside, outside] = partition(daysOfMonth(month), day => holds(piece, day));
    if (inside.length <= outside.length + 1) {
      for (const day of inside) books.set(day, 1);
    } else {
      books.set(month, 1);
      for (const day of outside) books.set(day, -1);
    }
  }
  return books;
}

export function formatRange({ from, to }: DayRange, format = formatDay): string {
  return from === to ? format(from) : `${format(from)} to ${format(to)}`;
}
