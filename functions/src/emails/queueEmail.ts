import { Refusal } from '../../../domain/calls/refusal';
import { EMAIL_TYPE_NAMES, type EmailLog } from '../../../domain/emails/emailLog';
import { searchKeysOf } from '../../../domain/records';
import type { User } from '../../../domain/users/user';
import { derivedId, unlessDoneBefore } from '../common/documents';
import { transact, type OrgContext, type Work } from '../common/work';
import { startJob } from '../jobs/queue';

export const EMAIL_JOB = { name: 'email', lane: 'light' } as const;

export interface EmailRequest extends Pick<EmailLog, 'type' | 'refId' | 'about'> {
  /** Names the occasion, such as an activity's id. A person gets one email per occasion and type. */
  occasion: string;
}

export function requireReachable(user: User): void {
  if (!user.active) throw new Refusal('wrongState', `${user.displayName}’s account is disabled`);
}

/** An email can wait minutes for an attempt, or days for Retry, and its user may have changed. */
export function requireStillAddressed(user: User, { to }: Pick<EmailLog, 'to'>): void {
  requireReachable(user);
  if (user.email === to) return;
  const advice = 'Resend it from the email log';
  throw new Refusal('wrongState', `${user.displayName} has a new address. ${advice}`);
}

export function addressedTo(
  user: User,
  { type, about }: Pick<EmailLog, 'type' | 'about'>,
): Pick<EmailLog, 'to' | 'userId' | 'userName' | 'searchKeys'> {
  const { id: userId, email: to, displayName: userName } = user;
  const searchKeys = searchKeysOf([userName, to, about, EMAIL_TYPE_NAMES[type]]);
  return { to, userId, userName, searchKeys };
}

export function queueEmail(work: Work, { occasion, ...email }: EmailRequest, user: User): void {
  const id = derivedId(occasion, email.type, user.id);
  work.tx.create(work.org.emailLogs.doc(id), {
    ...email,
    ...addressedTo(user, email),
    id,
    status: 'queued',
    failures: [],
    createdAt: work.now,
    sentAt: null,
  });
  const title = `Email to ${user.displayName}: ${email.about}`;
  startJob(work, EMAIL_JOB, { id, title, state: null, total: 1 });
}

/** For triggers: queues one email for each active user, however often it is called. */
export async function emailOnce(
  context: OrgContext,
  request: EmailRequest,
  users: User[],
): Promise<void> {
  const queue = (user: User): Promise<void> =>
    unlessDoneBefore(transact(context, null, work => queueEmail(work, request, user)));
  await Promise.all(users.filter(user => user.active).map(queue));
}
