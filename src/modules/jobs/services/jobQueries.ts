import {
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import type { Job } from '../../../../domain/jobs/job';
import { orgCollection, watchList } from '../../../common/api/firestore';
import type { Listing } from '../../../common/api/pages';
import { mapSource, type Source } from '../../../common/api/source';

export function jobsOf<State>(orgId: string): CollectionReference<Job<State>> {
  return orgCollection(orgId, 'jobs');
}

function unfinishedIn(orgId: string): Query<Job> {
  return query(jobsOf(orgId), where('status', 'in', ['queued', 'running', 'failed']));
}

/** Oldest lease first, which puts what failed or stalled above what is merely under way. */
export function unfinishedJobs(orgId: string): Listing<Job> {
  return { records: unfinishedIn(orgId), by: 'leaseUntil', direction: 'asc' };
}

export function watchOldestUnfinishedJob(orgId: string): Source<Job | null> {
  const oldest = watchList(query(unfinishedIn(orgId), orderBy('leaseUntil'), limit(1)));
  return mapSource(oldest, ([job]) => job ?? null);
}

export function watchEveryUnfinishedJob(orgId: string): Source<Job[]> {
  return watchList(query(unfinishedIn(orgId), orderBy('leaseUntil')));
}
