import type { requestPasswordResetCall } from '../../../domain/auth/contracts';
import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import { SECOND } from '../../../domain/time/durations';
import { readAll } from '../common/documents';
import type { OpenHandler } from '../common/feature';
import { withinHourlyLimit } from '../common/rateLimit';
import type { ServerServices } from '../common/services';
import { orgContext } from '../common/work';
import { emailOnce } from '../emails/queueEmail';
import { orgIdOf } from '../users/addresses';

/** Longer than queueing an email takes, so that the wait does not tell who has an account. */
const REPLY_AFTER = 1.5 * SECOND;

async function emailIfMember(
  services: ServerServices,
  email: string,
  occasion: string,
): Promise<void> {
  const [account] = (await services.auth.getUsers([{ email }])).users;
  const orgId = account && orgIdOf(account);
  if (!account || !orgId) return;
  const context = orgContext(services, orgId);
  await emailOnce(
    context,
    { type: 'passwordReset', refId: account.uid, about: 'Password reset', occasion },
    await readAll(context.db, [context.org.users.doc(account.uid)]),
  );
}

export const requestPasswordReset: OpenHandler<typeof requestPasswordResetCall> = async (
  call,
  { email },
) => {
  const limit = LIMITS.passwordResetsPerHour;
  if (!(await withinHourlyLimit(call, `passwordReset ${email}`, limit))) {
    const advice = 'Use the newest one, or try again later';
    throw new Refusal('overLimit', `An address gets at most ${limit} links an hour. ${advice}`);
  }
  await Promise.all([emailIfMember(call, email, call.requestId), call.clock.wait(REPLY_AFTER)]);
  return null;
};
