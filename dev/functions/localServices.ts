import type { App } from 'firebase-admin/app';
import {
  firebaseServices,
  systemClock,
  type ServerServices,
} from '../../functions/src/common/services';
import { createSmtpMailer } from '../../functions/src/emails/smtpMailer';
import { localUrl, LOOPBACK, type Ports } from '../addresses';
import { createFakeGateway } from '../payments/fakeGateway';

export const localMailer = (port: number) =>
  createSmtpMailer({
    url: `smtp://${LOOPBACK}:${port}`,
    from: 'orders@cropmark.test',
    requireTLS: false,
  });

export function localServices(app: App, ports: Ports): ServerServices {
  const firebase = firebaseServices(app);
  return {
    ...firebase,
    gateway: createFakeGateway(firebase.db),
    appUrl: localUrl(ports.app),
    // A waiting job holds one of the emulator's few workers, so waits are cut short.
    clock: { ...systemClock, wait: milliseconds => systemClock.wait(milliseconds / 100) },
    mailer: localMailer(ports.smtp),
  };
}
