import type { Order } from '../orders/order';
import type { OrderStatus } from '../orders/status';
import type { Instant } from '../records';
import { dayOf, daysBetween } from '../time/calendar';
import { DAY } from '../time/durations';

/** The states that an order waits in, in the order that it passes them. */
export const OPEN_STATUSES = ['pendingApproval', 'approved', 'inProduction', 'shipped'] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];

const JOURNEY: OrderStatus[] = [...OPEN_STATUSES, 'delivered', 'rejected', 'cancelled'];

/** To a tenth of a day. */
export function daysElapsed(from: Instant, to: Instant): number {
  return Math.round((Math.max(to - from, 0) / DAY) * 10) / 10;
}

/** Null for a state that the order has not been in. The present one counts up to `now`. */
export function daysInState(
  { statusAt }: Pick<Order, 'statusAt'>,
  status: OpenStatus,
  now: Instant,
): number | null {
  const [entered, ...later] = JOURNEY.slice(JOURNEY.indexOf(status)).map(each => statusAt[each]);
  if (entered === undefined) return null;
  return daysElapsed(entered, later.find(at => at !== undefined) ?? now);
}

/** How many days after its needed-by date an order arrived, or is still awaited. */
export function daysLate(
  { neededBy, status, statusAt }: Pick<Order, 'neededBy' | 'status' | 'statusAt'>,
  now: Instant,
  timeZone: string,
): number {
  const until = OPEN_STATUSES.some(open => open === status) ? now : statusAt.delivered;
  if (neededBy === null || until === undefined) return 0;
  return Math.max(daysBetween(neededBy, dayOf(until, timeZone)), 0);
}
