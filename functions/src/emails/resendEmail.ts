import { Refusal } from '../../../domain/calls/refusal';
import { canResend, type resendEmailCall } from '../../../domain/emails/emailLog';
import { needsRetry } from '../../../domain/jobs/job';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { queueTurn } from '../jobs/queue';
import { requireStillInvited } from '../users/invitations';
import { addressedTo, EMAIL_JOB, queueEmail, requireReachable } from './queueEmail';

/** A failed email gets a new round of attempts, and a sent one a copy, at today's address. */
export const resendEmail: Handler<typeof resendEmailCall> = (call, { emailId }) =>
  call.commit(async work => {
    const { tx, org, now } = work;
    const log = found(await tx.get(org.emailLogs.doc(emailId)), 'email');
    const user = found(await tx.get(org.users.doc(log.userId)), 'user');
    const { type, refId, about } = log;
    requireReachable(user);
    if (type === 'invitation') requireStillInvited(user);

    if (log.status === 'sent') {
      if (!canResend(log)) {
        throw new Refusal('wrongState', `Only ${user.displayName} can ask for another reset link`);
      }
      queueEmail(work, { type, refId, about, occasion: call.requestId }, user);
    } else {
      const job = found(await tx.get(org.jobs.doc(emailId)), 'email');
      if (!needsRetry(job, now)) throw new Refusal('wrongState', 'This email is still being sent');
      tx.update(org.emailLogs.doc(emailId), { ...addressedTo(user, log), status: 'queued' });
      queueTurn(work, EMAIL_JOB.lane, job);
    }
    const subject = { kind: 'email', id: emailId, name: `Email to ${user.displayName}` };
    work.record({ type: 'email.resent', title: 'Sent again', detail: about, subject });
    return null;
  });
