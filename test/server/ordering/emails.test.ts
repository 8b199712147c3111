import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { localMailer } from '../../../dev/functions/localServices';
import { startSmtpServer } from '../../../dev/mail/mailCatcher';
import { retryJobCall } from '../../../domain/jobs/job';
import { cancelOrderCall } from '../../../domain/orders/contracts';
import { inProcessCompany } from '../../support/inProcess';

/** A company whose mail goes to an SMTP server of its own, which can be made to refuse it. */
async function withOwnMailServer(options = {}) {
  const mail = { refusing: false, received: [] as any[], waits: [] as number[] };
  const smtp = await startSmtpServer(0, message => {
    if (mail.refusing) throw new Error('Mailbox busy');
    mail.received.push(message);
  });
  onTestFinished(() => smtp.close());
  const services = {
    mailer: localMailer((smtp.server.address() as AddressInfo).port),
    clock: { now: Date.now, wait: async (ms: number) => void mail.waits.push(ms) },
  };
  return { mail, company: await inProcessCompany({ ...options, services }) };
}

test('each person gets each email once, though every trigger comes twice', async () => {
  const company = await inProcessCompany();
  const banner = await company.addItem({
    name: 'Banner',
    sku: 'B',
    stockOnHand: 35,
    reorderPoint: 10,
  });
  const shipped = await company.submit(company.rep, [[banner, 30]]);
  await company.advance(shipped.orderId, 'shipped');
  const rejected = await company.submit(company.rep, [[company.poster, 20]]);
  await company.advance(rejected.orderId, 'rejected');
  await company.settle({ times: 2 });

  expect(company.sent.map(({ to, subject }) => `${to.name}: ${subject}`).sort()).toEqual([
    'Daniel Manager: Order 1001 needs your approval',
    'Daniel Manager: Order 1002 needs your approval',
    'Helen Admin: Low stock: Banner',
    'Maya Rep: Order 1001 has shipped',
    'Maya Rep: Order 1001 is confirmed',
    'Maya Rep: Order 1002 was rejected',
    'Priya Brand: Order 1001 needs your approval',
  ]);
});

test('an orderer hears why an admin cancelled their order, and nothing of their own cancelling', async () => {
  const company = await inProcessCompany();
  for (const user of [company.rep, company.admin]) {
    const { orderId } = await company.submit(company.rep, [[company.poster, 20]]);
    await company.call(user, cancelOrderCall, { orderId, reason: 'The launch is off' });
  }
  await company.settle({ times: 2 });

  expect(company.sent.filter(({ to }) => to.name === 'Maya Rep')).toMatchObject([
    {
      subject: 'Order 1002 was cancelled',
      text: expect.stringMatching(
        /Helen Admin cancelled your order and wrote:\s+The launch is off/,
      ),
    },
  ]);
});

test('an item has one open alert, and alerts again only after its stock recovers', async () => {
  const company = await inProcessCompany();
  const banner = await company.addItem({
    name: 'Banner',
    sku: 'B',
    stockOnHand: 12,
    reorderPoint: 10,
  });
  const alerts = async () => {
    await company.settle();
    return (await company.all('stockAlerts')).map(alert => alert.resolved).sort();
  };

  const placed = [
    await company.submit(company.rep, [[banner, 2]]),
    await company.submit(company.rep, [[banner, 3]]),
  ];
  expect(await alerts()).toEqual([false]);
  for (const { orderId } of placed) await company.advance(orderId, 'cancelled');
  expect(await alerts()).toEqual([true]);
  await company.submit(company.rep, [[banner, 5]]);
  expect(await alerts()).toEqual([false, true]);
  expect(company.sent.filter(email => email.subject === 'Low stock: Banner')).toHaveLength(2);
});

test('a refused email is retried three times, then fails and can be sent again', async () => {
  const { company, mail } = await withOwnMailServer();
  mail.refusing = true;
  const { orderId } = await company.submit(company.rep, [[company.poster, 1]]);
  await company.settle();

  const [log] = await company.all('emailLogs');
  expect(log.status).toBe('failed');
  expect(log.failures.map(failure => failure.reason)).toEqual(
    Array(4).fill('The mail server refused the message (450)'),
  );
  expect(mail.waits).toEqual([15_000, 60_000, 300_000]);
  expect((await company.order(orderId)).status).toBe('approved');

  mail.refusing = false;
  await company.call(company.admin, retryJobCall, { jobId: log.id });
  await company.settle();
  expect(mail.received).toMatchObject([
    { to: company.rep.email, subject: 'Order 1001 is confirmed' },
  ]);
  expect(await company.all('emailLogs')).toMatchObject([{ status: 'sent' }]);
});

test('names stay text in headers and in the page', async () => {
  const name = '<img src=x> "Sale"\r\nBcc: someone@cropmark.test';
  const { company, mail } = await withOwnMailServer({ settings: { name } });
  const item = await company.addItem({ name, sku: 'X', stockOnHand: 1 });
  await company.submit(company.rep, [[item, 1]], { note: name });
  await company.settle();

  expect(mail.received.map(message => message.to).sort()).toEqual([
    company.admin.email,
    company.rep.email,
  ]);
  for (const { html } of mail.received) {
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain('<img src=x>');
  }
  expect(mail.received.map(message => message.subject)).toContainEqual(
    expect.stringMatching(/"Sale"\s+Bcc: someone/),
  );
});
