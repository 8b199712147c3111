import xor from 'lodash/xor';
import { useState } from 'react';
import { MOST_AT_ONCE } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import type { DeskQueue } from './useDesk';

export interface Ticks {
  has: (order: Order) => boolean;
  toggle: (order: Order) => void;
  /** Reads the rest of the queue first, so that all means all. */
  tickAll: () => void;
  clear: () => void;
}

export function useTicks({ data, extending, showAll }: DeskQueue): Ticks {
  const [ticked, setTicked] = useState<ReadonlySet<string> | 'all'>(new Set());
  // Fixed as soon as it is known, so that an order that arrives later is not ticked unseen.
  if (ticked === 'all' && data && !extending) {
    setTicked(new Set(data.orders.slice(0, MOST_AT_ONCE).map(({ id }) => id)));
  }
  return {
    has: ({ id }) => ticked === 'all' || ticked.has(id),
    toggle: ({ id }) => ticked !== 'all' && setTicked(new Set(xor([...ticked], [id]))),
    tickAll() {
      showAll();
      setTicked('all');
    },
    clear: () => setTicked(new Set()),
  };
}
