import noop from 'lodash/noop';
import type { Job } from '../../../../domain/jobs/job';
import { fold } from '../../../../domain/records';
import { dotted } from '../../../../domain/words';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import {
  unfinishedJobs,
  watchEveryUnfinishedJob,
  watchOldestUnfinishedJob,
} from '../services/jobQueries';

/** Searched on the device: few jobs stay unfinished, and search keys would slow every job's step. */
export function useUnfinishedJobs(search = ''): Paged<Job> {
  const { orgId } = useMembership().user;
  const wanted = fold(search);
  const listed = usePaged(['unfinishedJobs'], unfinishedJobs(orgId));
  const { data, error, refetch } = useEveryUnfinishedJob(wanted !== '');
  if (!wanted) return listed;
  const rows = data?.filter(job => fold(dotted(job.title, job.error)).includes(wanted));
  return { pages: { data: rows && { rows, hasMore: false }, error, refetch }, loadMore: noop };
}

export function useOldestUnfinishedJob(): Live<Job | null> {
  return useLive(['oldestUnfinishedJob'], watchOldestUnfinishedJob(useMembership().user.orgId));
}

export function useEveryUnfinishedJob(needed: boolean): Live<Job[]> {
  const { orgId } = useMembership().user;
  return useLive(['everyUnfinishedJob', needed], needed ? watchEveryUnfinishedJob(orgId) : null);
}
