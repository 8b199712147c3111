import type { Activity } from '../../../../domain/activity/activity';
import type { Order } from '../../../../domain/orders/order';
import { watchDoc } from '../../../common/api/firestore';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import type { OrderFilters } from '../services/orderFilters';
import {
  listedOrders,
  orderMatcher,
  ordersOf,
  watchLatest,
  watchOrdersOfRequest,
  watchTimeline,
} from '../services/orderQueries';

export function useOrderList(filters: OrderFilters): Paged<Order> {
  const membership = useMembership();
  return usePaged(['orders', membership.user.role, filters], {
    records: listedOrders(membership, filters),
    by: 'createdAt',
    direction: 'desc',
    matches: orderMatcher(filters, membership.organisation.timeZone),
  });
}

export function useLatestOrders(count: number, filters: OrderFilters = {}): Live<Order[]> {
  const membership = useMembership();
  const key = ['latestOrders', membership.user.role, filters, count];
  return useLive(key, watchLatest(listedOrders(membership, filters), count));
}

export function useOrder(id: string): Live<Order | null> {
  return useLive(['order', id], watchDoc(ordersOf(useMembership().user.orgId), id));
}

export function useOrderOfRequest(requestId: string | null): Order | undefined {
  const { user } = useMembership();
  const source = requestId ? watchOrdersOfRequest(user, requestId) : null;
  return useLive(['orderOfRequest', requestId], source).data?.[0];
}

export function useTimeline(order: Order): Live<Activity[]> {
  return useLive(['timeline', order.id], watchTimeline(order));
}
