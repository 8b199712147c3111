import { describe, expect, test } from 'vitest';
import {
  checkPasswordLinkCall,
  requestPasswordResetCall,
  setPasswordCall,
} from '../../../domain/auth/contracts';
import { Refusal } from '../../../domain/calls/refusal';
import { resendEmailCall } from '../../../domain/emails/emailLog';
import { retryJobCall } from '../../../domain/jobs/job';
import { DAY, HOUR } from '../../../domain/time/durations';
import { inviteAgainCall } from '../../../domain/users/contracts';
import { definiteAnswer, refusalOf } from '../../support/inProcess';
import { peopleCompany } from './support';

const password = 'a long new password';

const works = (company: Awaited<ReturnType<typeof peopleCompany>>, token: string) =>
  company.call(null, checkPasswordLinkCall, { token }).then(
    () => true,
    refusal => (refusal.code === 'notFound' ? false : Promise.reject(refusal)),
  );

describe.concurrent('a set-password link', () => {
  test('works once, though a request whose answer was lost may be sent again', async () => {
    const company = await peopleCompany();
    const sam = await company.invite();
    const token = await company.newestToken();
    const stored = await company.context.db.doc(`passwordLinks/${sam.id}`).get();
    const readable = await Promise.all(['emailLogs', 'jobs', 'activity'].map(company.all));
    expect(stored.exists).toBe(true);
    expect(JSON.stringify([stored.data(), readable])).not.toContain(token);

    const send = (requestId: string) =>
      definiteAnswer(() => company.call(null, setPasswordCall, { token, password }, requestId));
    const answers = await Promise.all(['first', 'second'].map(send));
    expect(answers.filter(Boolean)).toMatchObject([{ code: 'notFound' }]);
    expect(await send(answers[0] ? 'second' : 'first')).toBeNull();
    expect(await works(company, token)).toBe(false);
    expect((await company.user(sam)).invited).toBe(false);
    expect((await company.account(sam)).emailVerified).toBe(true);
  });

  test('lasts 7 days as an invitation and an hour as a reset', async () => {
    const company = await peopleCompany();
    const lasts = async (life: number, ask: () => Promise<unknown>) => {
      const start = (company.now = Date.now());
      await ask();
      const token = await company.newestToken();
      company.now = start + life - 1;
      expect(await works(company, token)).toBe(true);
      company.now = start + life;
      expect(await works(company, token)).toBe(false);
    };
    await lasts(7 * DAY, () => company.invite());
    await lasts(HOUR, () => company.call(null, requestPasswordResetCall, company.rep));
  });

  test('is cancelled by a newer one, a new address or disabling', async () => {
    const company = await peopleCompany();
    const sam = await company.invite();
    const first = await company.newestToken();
    await company.call(company.admin, inviteAgainCall, { userId: sam.id });
    const second = await company.newestToken();
    expect([await works(company, first), await works(company, second)]).toEqual([false, true]);

    const email = `samuel@${company.id}.test`;
    await company.edit(sam, { email });
    expect(await works(company, second)).toBe(false);
    const third = await company.newestToken();
    expect(company.sent.at(-1)!.to.address).toBe(email);
    expect((await company.account(sam)).email).toBe(email);

    await company.edit(sam, { active: false });
    await company.edit(sam, { active: true });
    expect(await works(company, third)).toBe(false);
    expect(await works(company, await company.newestToken())).toBe(true);
  });
});

test.concurrent('Forgot password answers alike for any address, five times an hour', async () => {
  const company = await peopleCompany();
  company.now = Date.now();
  const disabled = await company.addPerson('gone', 'Gil Gone', 'orderer', { active: false });
  for (const email of [company.rep.email, disabled.email, `nobody@${company.id}.test`]) {
    const ask = () => company.call(null, requestPasswordResetCall, { email });
    for (let time = 0; time < 5; time++) expect(await ask()).toBeNull();
    expect((await refusalOf(ask())).message).toMatch(/^An address gets at most 5 links an hour/);
  }
  await company.settle();
  expect(company.sent.map(mail => mail.to.address)).toEqual(Array(5).fill(company.rep.email));
});

test.concurrent(
  'Resend delivers a failed email, to the address that the user has now',
  async () => {
    const accepted: string[] = [];
    const send = async ({ to }) => {
      if (to.address.startsWith('rep@')) throw new Refusal('unreachable', 'No such mailbox');
      accepted.push(to.address);
    };
    const company = await peopleCompany({ services: { mailer: { send } } });
    await company.submit(company.rep, [[company.poster, 1]]);
    await company.settle();
    const [failed] = await company.all('emailLogs');
    expect([failed.status, failed.failures.length]).toEqual(['failed', 4]);

    const email = `maya@${company.id}.test`;
    await company.edit(company.rep, { email });
    await company.call(company.admin, retryJobCall, { jobId: failed.id });
    await company.settle();
    expect((await company.org.jobs.doc(failed.id).get()).get('error')).toMatch(/has a new address/);

    const resend = () => company.call(company.admin, resendEmailCall, { emailId: failed.id });
    await resend();
    expect((await refusalOf(resend())).message).toBe('This email is still being sent');
    await company.settle();
    expect((await company.org.emailLogs.doc(failed.id).get()).data()).toMatchObject({
      status: 'sent',
      to: email,
    });
    expect(accepted).toEqual([email, email]);
  },
);
