import { defineSecret, defineString, type TextInput } from 'firebase-functions/params';
import once from 'lodash/once';
import { Refusal } from '../../domain/calls/refusal';
import type { Mailer } from './common/mailer';
import { createSmtpMailer } from './emails/smtpMailer';

interface Form {
  pattern: RegExp;
  example: string;
}

const WEB_ADDRESS: Form = { pattern: /^https?:\/\/\S+$/, example: 'https://print.example.com' };
const EMAIL_ADDRESS: Form = { pattern: /^[^\s@]+@[^\s@]+$/, example: 'orders@example.com' };
const SMTP_ADDRESS: Form = { pattern: /^smtps?:\/\/\S/, example: 'smtp://user:password@host:587' };

/** A deploy asks again until the answer has this form. */
function askFor({ pattern, example }: Form): TextInput<string> {
  return { text: { validationRegex: pattern, validationErrorMessage: `Use the form ${example}` } };
}

export const appUrl = defineString('APP_URL', {
  description: 'Where the web app is served',
  input: askFor(WEB_ADDRESS),
});
const mailFrom = defineString('MAIL_FROM', {
  description: 'The address that email comes from',
  input: askFor(EMAIL_ADDRESS),
});
export const smtpUrl = defineSecret('SMTP_URL');

/** Admins read this refusal in the email log, so it never quotes the value. */
function requireSetting(setting: { name: string; value(): string }, form: Form): void {
  if (form.pattern.test(setting.value())) return;
  const message = `The server needs its ${setting.name} setting, in the form ${form.example}`;
  throw new Refusal('wrongState', message);
}

/** Settings are read on sending, since only the function that sends is given the secret. */
export function configuredMailer(): Mailer {
  const smtp = once(() =>
    createSmtpMailer({ url: smtpUrl.value(), from: mailFrom.value(), requireTLS: true }),
  );
  return {
    async send(email) {
      requireSetting(appUrl, WEB_ADDRESS);
      requireSetting(mailFrom, EMAIL_ADDRESS);
      requireSetting(smtpUrl, SMTP_ADDRESS);
      await smtp().send(email);
    },
  };
}
