import { query, where, type CollectionReference } from 'firebase/firestore';
import type { EmailLog } from '../../../../domain/emails/emailLog';
import { orgCollection } from '../../../common/api/firestore';
import { matching, type Listing } from '../../../common/api/pages';

export function emailLogsOf(orgId: string): CollectionReference<EmailLog> {
  return orgCollection(orgId, 'emailLogs');
}

export function newestEmails(
  orgId: string,
  status: EmailLog['status'] | null,
  search: string,
): Listing<EmailLog> {
  const all = matching(emailLogsOf(orgId), search);
  const records = status ? query(all, where('status', '==', status)) : all;
  return { records, by: 'createdAt', direction: 'desc' };
}
