import { expect, test } from 'vitest';
import { Refusal } from '../../../domain/calls/refusal';
import { resendEmailCall } from '../../../domain/emails/emailLog';
import { dismissJobCall } from '../../../domain/jobs/job';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

test('a failed job can be dismissed and later resent, but a payment must finish', async () => {
  let serverIsDown = true;
  const mailer = {
    async send() {
      if (serverIsDown) throw new Refusal('unreachable', 'The mail server did not answer');
    },
  };
  const clock = { now: Date.now, wait: async () => {} };
  const company = await inProcessCompany({ services: { mailer, clock } });
  await company.submit(company.rep, [[company.poster, 1]]);
  await company.settle();
  const [job] = await company.all('jobs');
  const dismiss = (jobId: string) => company.call(company.admin, dismissJobCall, { jobId });

  await dismiss(job.id);
  expect(await company.all('jobs')).toMatchObject([{ status: 'dismissed' }]);

  serverIsDown = false;
  await company.call(company.admin, resendEmailCall, { emailId: job.id });
  expect((await refusalOf(dismiss(job.id))).message).toMatch(/has not failed$/);
  await company.settle();
  expect(await company.all('emailLogs')).toMatchObject([{ status: 'sent' }]);

  await company.org.jobs.doc('refund').set({ ...job, id: 'refund', kind: 'payment' });
  expect((await refusalOf(dismiss('refund'))).message).toMatch(/must finish. Retry it$/);
});
