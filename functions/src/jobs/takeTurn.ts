import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../domain/calls/refusal';
import { isUnderWay, type Job } from '../../../domain/jobs/job';
import type { JobKind } from '../common/feature';
import { transact, type OrgContext, type Work } from '../common/work';
import { kindOf, LEASE_MS, queueTurn, type Turn } from './queue';

async function claim({ tx, org, now }: Work, turn: Turn): Promise<Job | 'leased' | null> {
  const ref = org.jobs.doc(turn.jobId);
  const job = (await tx.get(ref)).data();
  if (job?.turn !== turn.turn || !isUnderWay(job)) return null;
  if (job.status === 'running' && job.leaseUntil > now) return 'leased';
  tx.update(ref, { status: 'running', leaseUntil: now + LEASE_MS });
  return job;
}

export async function takeTurn(context: OrgContext, kinds: JobKind[], turn: Turn): Promise<void> {
  if (turn.waitMs > 0) await context.clock.wait(turn.waitMs);
  const job = await transact(context, null, work => claim(work, turn));
  if (!job) return;
  // Its holder may have died. Failing has the event sent again until the lease runs out. It fails
  // after the commit, since Firestore's client awaits no rollback and the job could stay locked.
  if (job === 'leased') throw new Error(`Job ${turn.jobId} is already running`);

  const ref = context.org.jobs.doc(job.id);
  try {
    const kind = kindOf(kinds, job);
    const { state, progress, finished, waitMs } = await kind.step(context, job);
    const next = { ...job, state, progress };
    if (finished) await ref.set({ ...next, status: 'done' });
    else await transact(context, null, work => queueTurn(work, kind.lane, next, waitMs));
  } catch (error) {
    const expected = error instanceof Refusal;
    if (!expected) logger.error(`Job ${job.id} failed`, error);
    const reason = expected ? error.message : 'Something went wrong on the server';
    await ref.update({ status: 'failed', error: reason });
  }
}
