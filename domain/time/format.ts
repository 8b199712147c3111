import once from 'lodash/once';
import type { Instant } from '../records';
import { dayOf, daysBetween, wallClockOf, type Day, type Month } from './calendar';

function readersFormat(options: Intl.DateTimeFormatOptions): (date: Date) => string {
  const format = once(() => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
  return date => format().format(date);
}

const withYear = readersFormat({ year: 'numeric', month: 'short', day: 'numeric' });
const withoutYear = readersFormat({ month: 'short', day: 'numeric' });
const monthName = readersFormat({ month: 'long' });
const clockTime = readersFormat({ hour: 'numeric', minute: '2-digit' });

export function formatDay(day: Day): string {
  return withYear(new Date(day));
}

export function formatMonthName(month: Month): string {
  return monthName(new Date(`${month}-01`));
}

/** "Jan 5", with the year only when it is not this one. */
export function formatShortDay(day: Day, today: Day): string {
  return day.slice(0, 4) === today.slice(0, 4) ? withoutYear(new Date(day)) : formatDay(day);
}

export function formatRecentDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return daysBetween(day, today) === 1 ? 'Yesterday' : formatShortDay(day, today);
}

export function formatInstant(at: Instant, timeZone: string, today: Day): string {
  return `${formatRecentDay(dayOf(at, timeZone), today)}, ${clockTime(wallClockOf(at, timeZone))}`;
}
