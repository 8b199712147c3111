import type { EmailLog } from '../../../../domain/emails/emailLog';
import { watchDoc } from '../../../common/api/firestore';
import { useLive } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { emailLogsOf, newestEmails } from '../services/emailQueries';

export function useEmailLog(status: EmailLog['status'] | null, search: string): Paged<EmailLog> {
  const { orgId } = useMembership().user;
  return usePaged(['emailLog', status, search], newestEmails(orgId, status, search));
}

/** Follows a row of the log through its attempts. */
export function useCurrentEmail(listed: EmailLog): EmailLog {
  const { orgId } = useMembership().user;
  return useLive(['email', listed.id], watchDoc(emailLogsOf(orgId), listed.id)).data ?? listed;
}
