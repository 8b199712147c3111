import { query, where } from 'firebase/firestore';
import type { Job } from '../../../../domain/jobs/job';
import { orgCollection } from '../../../common/api/firestore';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';

/** Oldest lease first, which puts what failed or stalled above what is merely under way. */
export function useUnfinishedJobs(): Paged<Job> {
  const jobs = orgCollection<Job>(useMembership().user.orgId, 'jobs');
  const records = query(jobs, where('status', 'in', ['queued', 'running', 'failed']));
  return usePaged(['unfinishedJobs'], { records, by: 'leaseUntil', direction: 'asc' });
}
