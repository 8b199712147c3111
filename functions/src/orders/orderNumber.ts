import { setTimeout } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { busy } from '../common/answerCall';
import { hasStatus } from '../common/documents';
import type { OrgStore } from '../common/orgStore';

const FIRST_NUMBER = 1001;
const ATTEMPTS = 12;

/**
 * Taken outside the order's transaction and without a lock, so that unrelated orders never wait
 * for each other. A refused order therefore leaves a gap.
 */
export async function takeOrderNumber(org: OrgStore): Promise<string> {
  const counter = org.collection<{ next: number }>('counters').doc('orders');
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    const seen = await counter.get();
    const number = seen.data()?.next ?? FIRST_NUMBER;
    try {
      const next = { next: number + 1 };
      if (seen.updateTime) await counter.update(next, { lastUpdateTime: seen.updateTime });
      else await counter.create(next);
      return String(number);
    } catch (error) {
      if (!hasStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS)) throw error;
      await setTimeout(Math.random() * 40 * attempt);
    }
  }
  throw busy();
}
