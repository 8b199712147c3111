import { endAt, limit, orderBy, query, startAfter, where, type Query } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import uniqBy from 'lodash/uniqBy';
import { mostUrgentFirst, type Queue } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import type { OrderStatus } from '../../../../domain/orders/status';
import { watchCounts } from '../../../common/api/counts';
import { watchList } from '../../../common/api/firestore';
import { allSources, mapSource, type Source } from '../../../common/api/source';
import { ordersOf } from '../../orders/services/orderQueries';

interface Members {
  status: OrderStatus;
  /** The next state, in which a few orders still have some of this queue's work. */
  also?: OrderStatus;
  work: 'openDestinations' | 'shipmentsInTransit';
}

const MEMBERS: Record<Queue, Members> = {
  toProduce: { status: 'approved', work: 'openDestinations' },
  inProduction: { status: 'inProduction', also: 'shipped', work: 'openDestinations' },
  inTransit: { status: 'shipped', also: 'delivered', work: 'shipmentsInTransit' },
};

function withWork(orgId: string, status: OrderStatus, work: Members['work']): Query<Order> {
  return query(ordersOf(orgId), where('status', '==', status), where(work, '>', 0));
}

export interface QueueHead {
  depth: number;
  /** Most urgent first. In a queue that has more, only the first `depth` leave none out. */
  orders: Order[];
  hasMore: boolean;
}

/** Urgency is no stored field, so orders with and without a date are read apart and merged. */
export function watchQueueHead(orgId: string, queue: Queue, depth: number): Source<QueueHead> {
  const { status, also, work } = MEMBERS[queue];
  const byDate = query(
    ordersOf(orgId),
    where('status', '==', status),
    orderBy('neededBy'),
    orderBy('createdAt'),
  );
  const parts = [
    query(byDate, endAt(null)),
    query(byDate, startAfter(null)),
    ...(also ? [withWork(orgId, also, work)] : []),
  ];
  const heads = parts.map(part => watchList(query(part, limit(depth + 1))));
  return mapSource(allSources(heads), loaded => {
    // An order that moves between the parts is in both for a moment.
    const latestFirst = sortBy(loaded.flat(), order => -order.updatedAt);
    const orders = uniqBy(latestFirst, order => order.id).filter(order => order[work] > 0);
    return {
      depth,
      orders: mostUrgentFirst(orders),
      hasMore: loaded.some(part => part.length > depth),
    };
  });
}

export function watchQueueSize(orgId: string, queue: Queue): Source<number> {
  const { status, also, work } = MEMBERS[queue];
  const parts = (also ? [status, also] : [status]).map(each => withWork(orgId, each, work));
  return mapSource(watchCounts(ordersOf(orgId), parts), sum);
}

export function watchOrderNumbered(orgId: string, number: string): Source<Order[]> {
  return watchList(query(ordersOf(orgId), where('number', '==', number), limit(1)));
}
