import moment from 'moment-timezone';
import type { Instant } from '../records';

/** `YYYY-MM-DD` in the organisation's time zone. */
export type Day = string;
/** `YYYY-MM` in the organisation's time zone. */
export type Month = string;

export const DAY_FORMAT = 'YYYY-MM-DD';
export const MONTH_FORMAT = 'YYYY-MM';

export function dayOf(at: Instant, timeZone: string): Day {
  return moment.tz(at, timeZone).format(DAY_FORMAT);
}

export function monthOf(at: Instant, timeZone: string): Month {
  return moment.tz(at, timeZone).format(MONTH_FORMAT);
}

export function startOfDay(day: Day, timeZone: string): Instant {
  return moment.tz(day, DAY_FORMAT, timeZone).valueOf();
}

export function addDays(day: Day, days: number): Day {
  return moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return moment.utc(to, DAY_FORMAT).diff(moment.utc(from, DAY_FORMAT), 'days');
}

/** The date whose UTC fields show what the zone's clocks showed. */
export function wallClockOf(at: Instant, timeZone: string): Date {
  return moment.tz(at, timeZone).utc(true).toDate();
}
