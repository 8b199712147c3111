import type { Instant } from '../records';
import { addDays, startOfDay, type Day } from './calendar';

export const BACKWARDS_PERIOD = 'This is before the first day';

/** From the start of one day up to the start of the day after another. Either may be left open. */
export function instantsOf(
  { from, to }: { from?: Day; to?: Day },
  timeZone: string,
): { start: Instant; end: Instant } {
  return {
    start: from ? startOfDay(from, timeZone) : 0,
    end: to ? startOfDay(addDays(to, 1), timeZone) : Number.MAX_SAFE_INTEGER,
  };
}
