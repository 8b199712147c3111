import type { Destination, Order } from '../../../domain/orders/order';
import { readAll } from '../common/documents';
import type { JobKind } from '../common/feature';
import { transact, type Actor, type Work } from '../common/work';
import { startJob } from '../jobs/queue';
import { readOrder } from '../orders/orderStore';

const DESTINATIONS_PER_STEP = 50;

interface SweepState<Input> {
  orderId: string;
  actor: Actor;
  input: Input;
}

interface Sweep<Input> {
  job: JobKind<SweepState<Input>>;
  /** Deals with the first destinations at once, and leaves any others to the job. */
  start: (work: Work, order: Order, actor: Actor, input: Input) => Promise<Order>;
}

/** One action on all of an order's destinations. `act` must pass over those that it has done. */
export function defineSweep<Input>(
  { name, title }: { name: string; title: string },
  act: (
    work: Work,
    order: Order,
    destinations: Destination[],
    input: Input,
  ) => Promise<Order> | Order,
): Sweep<Input> {
  async function actFrom(start: number, work: Work, order: Order, input: Input): Promise<Order> {
    const ids = order.locationIds.slice(start, start + DESTINATIONS_PER_STEP);
    const refs = ids.map(id => work.org.destinationsOf(order.id).doc(id));
    return act(work, order, await readAll(work.tx, refs), input);
  }

  const job: Sweep<Input>['job'] = {
    name,
    lane: 'light',
    async step(context, { state, progress }) {
      const start = DESTINATIONS_PER_STEP + progress.done;
      await transact(context, state.actor, async work =>
        actFrom(start, work, await readOrder(work, state.orderId), state.input),
      );
      const done = Math.min(progress.done + DESTINATIONS_PER_STEP, progress.total);
      return { state, progress: { ...progress, done }, finished: done === progress.total };
    },
  };

  return {
    job,
    async start(work, before, { id, displayName }, input) {
      const order = await actFrom(0, work, before, input);
      const total = order.locationIds.length - DESTINATIONS_PER_STEP;
      if (total > 0) {
        const state = { orderId: order.id, actor: { id, displayName }, input };
        startJob(work, job, {
          id: work.org.jobs.doc().id,
          title: `${title} order ${order.number}`,
          state,
          total,
        });
      }
      return order;
    },
  };
}
