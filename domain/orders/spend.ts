import type { Amount } from '../money/amounts';
import type { Order } from './order';
import { SPENDING_STATUSES } from './status';

/** What an order in its present state adds to its department's month. */
export function spendOf(order: Order | null): { spent: Amount; awaiting: Amount } {
  return {
    spent: order && SPENDING_STATUSES.includes(order.status) ? order.total - order.credited : 0,
    awaiting: order?.status === 'pendingApproval' ? order.total : 0,
  };
}
