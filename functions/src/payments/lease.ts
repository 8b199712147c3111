import { setTimeout } from 'node:timers/promises';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import noop from 'lodash/noop';
import { MINUTE } from '../../../domain/time/durations';
import { busy } from '../common/answerCall';
import type { OrgContext } from '../common/work';
import { isLostRace } from '../orders/counters';

const LEASE_MS = 2 * MINUTE;
const POLL_MS = 250;
const POLLS = 32;

async function acquire(
  lease: DocumentReference<{ until: number }>,
  { clock }: OrgContext,
): Promise<Timestamp> {
  for (let poll = 0; poll < POLLS; poll++) {
    const seen = await lease.get();
    if ((seen.data()?.until ?? 0) <= clock.now()) {
      const mine = { until: clock.now() + LEASE_MS };
      try {
        const lastUpdateTime = seen.updateTime;
        const write = lastUpdateTime ? lease.update(mine, { lastUpdateTime }) : lease.create(mine);
        return (await write).writeTime;
      } catch (error) {
        if (!isLostRace(error)) throw error;
      }
    }
    await setTimeout(POLL_MS);
  }
  throw busy();
}

/**
 * Lets one worker at a time talk to the gateway about an order. A holder that outlives its lease
 * does no harm, because it can only repeat a stored key.
 */
export async function oneAtATime<T>(
  context: OrgContext,
  orderId: string,
  work: () => Promise<T>,
): Promise<T> {
  const lease = context.org.collection<{ until: number }>('paymentLeases').doc(orderId);
  const lastUpdateTime = await acquire(lease, context);
  try {
    return await work();
  } finally {
    // If this fails, the lease runs out by itself.
    await lease.delete({ lastUpdateTime }).catch(noop);
  }
}
