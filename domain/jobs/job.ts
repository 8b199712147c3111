import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import type { Instant } from '../records';
import { ADMINS } from '../users/user';

/** Background work, done in bounded steps that each start the next. */
export interface Job<State = unknown> {
  id: string;
  kind: string;
  /** What admins see: "Email to Sam Reed". */
  title: string;
  status: 'queued' | 'running' | 'done' | 'failed';
  /** Where the next step carries on from. Admins can read it. */
  state: State;
  progress: { done: number; total: number };
  /** Counts steps, so that a repeated trigger finds its turn already taken. */
  turn: number;
  /** By when the current step must have finished. */
  leaseUntil: Instant;
  error: string | null;
  createdAt: Instant;
}

export function needsRetry(job: Job, now: Instant): boolean {
  return job.status === 'failed' || (job.status !== 'done' && job.leaseUntil < now);
}

export const retryJobCall = defineContract({
  name: 'retryJob',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ jobId: idField }),
  result: returns<null>(),
});
