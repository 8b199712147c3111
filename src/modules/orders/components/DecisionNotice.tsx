import type { ReactElement } from 'react';
import type { Activity } from '../../../../domain/activity/activity';
import type { Order } from '../../../../domain/orders/order';
import { Notice } from '../../../common/ui';
import { useTimeline } from '../hooks/useOrders';

const VERBS: Partial<Record<Activity['type'], string>> = {
  'order.lowered': 'changed',
  'order.rejected': 'rejected',
  'order.cancelled': 'cancelled',
};

/** Why the orderer is not getting what they asked for, which the timeline says only at its end. */
export function DecisionNotice({ order }: { order: Order }): ReactElement | null {
  const last = useTimeline(order)
    .data?.filter(({ type }) => type in VERBS)
    .at(-1);
  if (!last?.detail || last.actorId === order.userId) return null;
  return (
    <Notice
      mood="caution"
      message={`${last.actorName} ${VERBS[last.type]} this order.\n${last.detail}`}
    />
  );
}
