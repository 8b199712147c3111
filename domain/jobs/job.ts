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
  status: 'queued' | 'running' | 'done' | 'failed' | 'dismissed';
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

export function isUnderWay({ status }: Job): boolean {
  return status === 'queued' || status === 'running';
}

export function needsRetry(job: Job, now: Instant): boolean {
  return isUnderWay(job) ? job.leaseUntil < now : job.status !== 'done';
}

/** These can be started again from their own screens. The rest, such as a refund, must finish. */
const DISMISSIBLE_KINDS = ['email', 'import', 'paperwork', 'printFile', 'stageCampaign'];

export function canDismiss(job: Job, now: Instant): boolean {
  // The email log offers Resend only once an email has failed.
  if (job.kind === 'email' && isUnderWay(job)) return false;
  return DISMISSIBLE_KINDS.includes(job.kind) && needsRetry(job, now);
}

export const dismissJobCall = defineContract({
  name: 'dismissJob',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ jobId: idField }),
  result: returns<null>(),
});

export const retryJobCall = defineContract({
  name: 'retryJob',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ jobId: idField }),
  result: returns<null>(),
});
