import { initializeApp } from 'firebase-admin/app';
import { firebaseServices, systemClock } from './common/services';
import { createFunctions } from './createFunctions';
import { appUrl, configuredMailer, smtpUrl } from './settings';

export = createFunctions(
  () => ({
    ...firebaseServices(initializeApp()),
    appUrl: appUrl.value(),
    clock: systemClock,
    mailer: configuredMailer(),
  }),
  { mail: [smtpUrl] },
);
