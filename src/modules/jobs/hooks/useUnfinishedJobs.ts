import noop from 'lodash/noop';
import type { Job } from '../../../../domain/jobs/job';
import { fold } from '../../../../domain/records';
import { dotted } from '../../../../domain/words';
import { mapSource } from '../../../common/api/source';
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
  const matching = mapSource(watchEveryUnfinishedJob(orgId), jobs => ({
    rows: jobs.filter(job => fold(dotted(job.title, job.error)).includes(wanted)),
    hasMore: false,
  }));
  const listed = usePaged(['unfinishedJobs'], unfinishedJobs(orgId));
  const found = useLive(['unfinishedJobsMatching', wanted], wanted ? matching : null);
  return wanted ? { pages: found, loadMore: noop } : listed;
}

export function useOldestUnfinishedJob(): Live<Job | null> {
  return useLive(['oldestUnfinishedJob'], watchOldestUnfinishedJob(useMembership().user.orgId));
}

export function useEveryUnfinishedJob(needed: boolean): Live<Job[]> {
  const { orgId } = useMembership().user;
  return useLive(['everyUnfinishedJob', needed], needed ? watchEveryUnfinishedJob(orgId) : null);
}
