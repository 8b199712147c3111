import type { Activity } from '../../../../domain/activity/activity';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { newestActivity } from '../services/activityQueries';

export function useAuditLog(kind: string | null, search: string): Paged<Activity> {
  const { orgId } = useMembership().user;
  return usePaged(['auditLog', kind, search], newestActivity(orgId, kind, search));
}
