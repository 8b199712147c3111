import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { Paperwork } from '../../../../domain/fulfilment/contracts';
import { MOST_IN_A_QUEUE, mostUrgentFirst, type Queue } from '../../../../domain/fulfilment/queues';
import type { Job } from '../../../../domain/jobs/job';
import type { Order } from '../../../../domain/orders/order';
import type { OrderStatus } from '../../../../domain/orders/status';
import { orgCollection, watchDoc, watchList } from '../../../common/api/firestore';
import { allSources, mapSource, type Source } from '../../../common/api/source';
import { ordersOf } from '../../orders/services/orderQueries';

/** A queue holds the orders in one state, and those of the next that still have some of its work. */
const MEMBERS: Record<Queue, [status: OrderStatus, having?: keyof Order][]> = {
  toProduce: [['approved']],
  inProduction: [['inProduction'], ['shipped', 'openDestinations']],
  inTransit: [['shipped'], ['delivered', 'shipmentsInTransit']],
};

export interface Queued {
  orders: Order[];
  /** The queue is too long to show whole. */
  cutShort: boolean;
}

export function watchQueue(orgId: string, queue: Queue): Source<Queued> {
  const parts = MEMBERS[queue].map(([status, having]) => {
    const which: QueryConstraint = having ? where(having, '>', 0) : orderBy('createdAt');
    return watchList(
      query(ordersOf(orgId), where('status', '==', status), which, limit(MOST_IN_A_QUEUE)),
    );
  });
  return mapSource(allSources(parts), loaded => {
    // An order that moves between the parts is in both for a moment.
    const latestFirst = sortBy(loaded.flat(), order => -order.updatedAt);
    const orders = uniqBy(latestFirst, order => order.id).filter(
      order => queue !== 'inTransit' || order.shipmentsInTransit > 0,
    );
    return {
      orders: mostUrgentFirst(orders),
      cutShort: loaded.some(part => part.length === MOST_IN_A_QUEUE),
    };
  });
}

export function watchOrderNumbered(orgId: string, number: string): Source<Order[]> {
  return watchList(query(ordersOf(orgId), where('number', '==', number), limit(1)));
}

export function watchPaperwork(orgId: string, jobId: string): Source<Job<Paperwork> | null> {
  return watchDoc(orgCollection<Job<Paperwork>>(orgId, 'jobs'), jobId);
}
