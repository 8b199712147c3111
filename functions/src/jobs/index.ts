import { Refusal } from '../../../domain/calls/refusal';
import { canDismiss, dismissJobCall, needsRetry, retryJobCall } from '../../../domain/jobs/job';
import { found } from '../common/documents';
import { serve, type Feature, type Handler } from '../common/feature';
import { kindOf, queueTurn } from './queue';

const dismissJob: Handler<typeof dismissJobCall> = (call, { jobId }) =>
  call.commit(async work => {
    const ref = work.org.jobs.doc(jobId);
    const job = found(await work.tx.get(ref), 'job');
    if (job.status === 'dismissed') return null;
    if (!canDismiss(job, work.now)) {
      const reason = needsRetry(job, work.now) ? 'must finish. Retry it' : 'has not failed';
      throw new Refusal('wrongState', `${job.title} ${reason}`);
    }
    work.tx.update(ref, { status: 'dismissed' });
    const subject = { kind: 'job', id: job.id, name: job.title };
    work.record({ type: 'job.dismissed', title: 'Dismissed', subject });
    return null;
  });

/** Lets admins retry or dismiss the jobs of the given features. */
export function jobsFor(features: Feature[]): Feature {
  const kinds = features.flatMap(feature => feature.jobs ?? []);

  const retryJob: Handler<typeof retryJobCall> = (call, { jobId }) =>
    call.commit(async work => {
      const job = found(await work.tx.get(work.org.jobs.doc(jobId)), 'job');
      if (!needsRetry(job, work.now)) {
        const state = job.status === 'done' ? 'has finished' : 'is still under way';
        throw new Refusal('wrongState', `${job.title} ${state}`);
      }
      queueTurn(work, kindOf(kinds, job).lane, job);
      const subject = { kind: 'job', id: job.id, name: job.title };
      work.record({ type: 'job.retried', title: 'Retried', subject });
      return null;
    });

  return { useCases: [serve(retryJobCall, retryJob), serve(dismissJobCall, dismissJob)] };
}
