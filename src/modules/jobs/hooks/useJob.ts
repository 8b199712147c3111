import type { Job } from '../../../../domain/jobs/job';
import { watchDoc } from '../../../common/api/firestore';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { jobsOf } from '../services/jobQueries';

/** For admins. A null id waits. */
export function useJob<State = unknown>(id: string | null): Live<Job<State> | null> {
  const { orgId } = useMembership().user;
  return useLive(['job', id], id ? watchDoc(jobsOf<State>(orgId), id) : null);
}
