import type { Job } from '../../../domain/jobs/job';
import { DAY, MINUTE } from '../../../domain/time/durations';
import type { JobKind, JobLane } from '../common/feature';
import type { Work } from '../common/work';

/** Longer than a function can run, so a lease that has run out has no living holder. */
export const LEASE_MS = 10 * MINUTE;

/** Creating one triggers a job's next step. */
export interface Turn {
  jobId: string;
  turn: number;
  waitMs: number;
  expiresAt: Date;
}

export function turnsCollection(lane: JobLane): string {
  return `${lane}Turns`;
}

export function queueTurn({ tx, org, now }: Work, lane: JobLane, job: Job, waitMs = 0): void {
  const turn = job.turn + 1;
  const leaseUntil = now + waitMs + LEASE_MS;
  tx.set(org.jobs.doc(job.id), { ...job, status: 'queued', turn, leaseUntil, error: null });
  tx.create(org.collection<Turn>(turnsCollection(lane)).doc(`${job.id}-${turn}`), {
    jobId: job.id,
    turn,
    waitMs,
    expiresAt: new Date(now + 7 * DAY),
  });
}

/** The transaction fails with ALREADY_EXISTS if a job of this id was started in the last week. */
export function startJob<State>(
  work: Work,
  { name, lane }: Pick<JobKind<State>, 'name' | 'lane'>,
  { id, title, state, total }: { id: string; title: string; state: State; total: number },
): void {
  queueTurn(work, lane, {
    id,
    kind: name,
    title,
    status: 'queued',
    state,
    progress: { done: 0, total },
    turn: 0,
    leaseUntil: work.now,
    error: null,
    createdAt: work.now,
  });
}

export function kindOf(kinds: JobKind[], job: Job): JobKind {
  const kind = kinds.find(({ name }) => name === job.kind);
  if (!kind) throw new Error(`No feature runs jobs of kind ${job.kind}`);
  return kind;
}
