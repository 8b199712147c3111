import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { firebaseServices, systemClock } from './common/services';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './emails/smtpMailer';

const appUrl = defineString('APP_URL', { description: 'Where the web app is served' });
const mailFrom = defineString('MAIL_FROM', { description: 'The address that email comes from' });
const smtpUrl = defineSecret('SMTP_URL');

export = createFunctions(
  () => ({
    ...firebaseServices(initializeApp()),
    appUrl: appUrl.value(),
    clock: systemClock,
    mailer: createSmtpMailer({ url: smtpUrl.value(), from: mailFrom.value(), requireTLS: true }),
  }),
  { mail: [smtpUrl] },
);
