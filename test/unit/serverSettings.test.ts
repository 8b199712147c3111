import { afterEach, expect, test, vi } from 'vitest';
import { configuredMailer } from '../../functions/src/settings';

const GOOD = {
  APP_URL: 'https://print.acme.test',
  MAIL_FROM: 'orders@acme.test',
  SMTP_URL: 'smtp://127.0.0.1:1',
};

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['APP_URL', undefined],
  ['APP_URL', 'print.acme.test'],
  ['MAIL_FROM', undefined],
  ['MAIL_FROM', 'acme.test'],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'ana:secret@acme.test'],
])('with %s as %s, no email is sent and the refusal names the setting', async (name, value) => {
  for (const pair of Object.entries({ ...GOOD, [name]: value })) vi.stubEnv(...pair);
  const refusal = await configuredMailer()
    .send({} as any)
    .catch(error => error);
  expect(refusal.message).toContain(`The server needs its ${name} setting`);
  expect(refusal.message).not.toContain('acme');
});
