import { ordersMatching } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import type { Day } from '../../../../domain/time/calendar';
import { countUpTo, formatCount } from '../../../../domain/words';
import type { QueueHead } from './deskQueries';

export interface Queued {
  /** Those that the search finds, of the ones read so far. */
  orders: Order[];
  /** How far down the queue that is. Null when it is the whole queue. */
  reach: number | null;
  /** The whole queue's size, or what the search finds. It ends in "+" where there may be more. */
  count: string;
  /** Null when none is late. */
  lateCount: string | null;
}

export function queuedOf(
  { orders: read, depth, hasMore }: QueueHead,
  { size, search, today }: { size: number | undefined; search: string; today: Day },
): Queued {
  const most = hasMore ? depth : Infinity;
  const orders = ordersMatching(read.slice(0, most), search);
  const late = ordersMatching(
    read.filter(({ neededBy }) => neededBy !== null && neededBy < today),
    search,
  );
  const listed = `${formatCount(orders.length)}${hasMore ? '+' : ''}`;
  return {
    orders,
    reach: hasMore ? depth : null,
    count: hasMore && search === '' && size !== undefined ? formatCount(size) : listed,
    lateCount: late.length > 0 ? countUpTo(late.length, most) : null,
  };
}
