import { Refusal } from '../../../domain/calls/refusal';
import { needsRetry, retryJobCall } from '../../../domain/jobs/job';
import { found } from '../common/documents';
import { serve, type Feature, type Handler } from '../common/feature';
import { kindOf, queueTurn } from './queue';

/** Lets admins retry the jobs of the given features. */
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

  return { useCases: [serve(retryJobCall, retryJob)] };
}
