import * as logger from 'firebase-functions/logger';
import type { OrderOutcome } from '../../../domain/orders/contracts';
import type { Order } from '../../../domain/orders/order';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import { reconcile } from '../payments/reconcile';
import { readOrder } from './orderStore';

/** Commits a decision about an order, then captures, voids or refunds its card to match. */
export async function decideOnOrder(
  call: Call,
  orderId: string,
  decide: (work: Work, order: Order) => Promise<OrderOutcome>,
): Promise<OrderOutcome> {
  let byCard = false;
  const outcome = await call.commit(async work => {
    const order = await readOrder(work, orderId);
    byCard = order.paymentMethod === 'card';
    return decide(work, order);
  });
  if (byCard && outcome.status !== 'pendingApproval') {
    // The decision stands whatever happens here: its trigger finishes the payment.
    await reconcile(call, orderId).catch((error: unknown) =>
      logger.warn(`The payment of order ${orderId} is left to its job`, String(error)),
    );
  }
  return outcome;
}
