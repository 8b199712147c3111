import type { Order } from '../../../domain/orders/order';
import { MINUTE, SECOND } from '../../../domain/time/durations';
import { derivedId } from '../common/documents';
import type { JobKind } from '../common/feature';
import type { Work } from '../common/work';
import { startJob } from '../jobs/queue';
import { reconcile } from './reconcile';

const RETRY_WAITS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 5 * MINUTE, 5 * MINUTE];

/** Finishes whatever a callable left undone. When it gives up, admins see it with Retry. */
export const paymentJob: JobKind<{ orderId: string; failures: number }> = {
  name: 'payment',
  lane: 'light',
  async step(context, { state, progress }) {
    try {
      await reconcile(context, state.orderId);
      return { state, progress: { done: 1, total: 1 }, finished: true };
    } catch (error) {
      const waitMs = RETRY_WAITS[state.failures];
      if (waitMs === undefined) throw error;
      return {
        state: { ...state, failures: state.failures + 1 },
        progress,
        finished: false,
        waitMs,
      };
    }
  },
};

/** `occasion` names what made it necessary, so that a repeated trigger starts no second job. */
export function startPaymentJob(work: Work, order: Order, occasion: string): void {
  startJob(work, paymentJob, {
    id: derivedId(paymentJob.name, occasion),
    title: `Payment for order ${order.number}`,
    state: { orderId: order.id, failures: 0 },
    total: 1,
  });
}
