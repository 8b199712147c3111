import { useState } from 'react';
import { MOST_AT_ONCE, type Queue } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useSettled } from '../../../common/hooks/useSettled';
import type { Loadable } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { watchOrderNumbered, watchQueueHead, watchQueueSize } from '../services/deskQueries';
import { queuedOf, type Queued } from '../services/queued';

const FIRST_DEPTH = 50;

export interface DeskQueue extends Loadable<Queued> {
  /** More of it is on its way. */
  extending: boolean;
  showMore: () => void;
  /** Reads as much as can be dealt with at once. */
  showAll: () => void;
}

/** Reads the most urgent orders, and further only when asked or searched. */
function useQueue(queue: Queue, search: string): DeskQueue {
  const { orgId } = useMembership().user;
  const today = useToday();
  const [depth, setDepth] = useState(FIRST_DEPTH);
  const live = useLive(['deskQueue', queue, depth], watchQueueHead(orgId, queue, depth));
  // What an earlier visit left in the cache lacks the orders that have come since.
  const current = live.isStale ? undefined : live.data;
  // What is shown stays while more of it is read.
  const [last, setLast] = useState(live.data);
  if (current && current !== last) setLast(current);
  const head = current ?? (live.error ? undefined : last);
  const hasMore = current?.hasMore ?? false;
  const size = useLive(
    ['deskQueueSize', queue],
    head?.hasMore ? watchQueueSize(orgId, queue) : null,
  );

  const [wantsAll, setWantsAll] = useState(false);
  // A scanned number is gone again before it settles, and so reads nothing.
  const searching = useSettled(search) !== '';
  const tooShallow = (wantsAll || searching) && hasMore && depth < MOST_AT_ONCE;
  if (tooShallow) setDepth(MOST_AT_ONCE);

  return {
    data: head && queuedOf(head, { size: size.data, search, today }),
    error: live.error,
    refetch: live.refetch,
    extending: tooShallow || !current,
    // A deeper listener reads from the start, so doubling keeps the sum of the reads linear.
    showMore: () => hasMore && setDepth(depth * 2),
    showAll: () => setWantsAll(true),
  };
}

export function useQueues(search: string): Record<Queue, DeskQueue> {
  return {
    toProduce: useQueue('toProduce', search),
    inProduction: useQueue('inProduction', search),
    inTransit: useQueue('inTransit', search),
  };
}

export function useOrderNumbered(number: string): Live<Order[]> {
  return useLive(['orderNumbered', number], watchOrderNumbered(useMembership().user.orgId, number));
}
