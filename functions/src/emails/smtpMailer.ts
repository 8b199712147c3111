import * as logger from 'firebase-functions/logger';
import once from 'lodash/once';
import { Refusal } from '../../../domain/calls/refusal';
import { SECOND } from '../../../domain/time/durations';
import type { Mailer } from '../common/mailer';

export interface SmtpSettings {
  /** `smtp://user:password@host:587`, or `smtps://` for TLS from the first byte. */
  url: string;
  from: string;
  /** Refuses a server that will not encrypt, since links and the password cross this connection. */
  requireTLS: boolean;
}

/** Admins read this, and the library's own message can name the server or the account. */
function reasonFor(error: unknown): string {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  if (code === 'EAUTH') return 'The mail server refused the sign-in';
  if (responseCode) return `The mail server refused the message (${responseCode})`;
  return 'The mail server could not be reached';
}

export function createSmtpMailer({ url, from, requireTLS }: SmtpSettings): Mailer {
  const transport = once(async () => {
    const { createTransport } = await import('nodemailer');
    const { protocol, hostname, port, username, password } = new URL(url);
    const secure = protocol === 'smtps:';
    return createTransport({
      host: hostname,
      port: Number(port) || (secure ? 465 : 587),
      secure,
      requireTLS,
      auth: username
        ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
        : undefined,
      connectionTimeout: 20 * SECOND,
      socketTimeout: 60 * SECOND,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
  });

  return {
    async send({ senderName, inlineImages, ...message }) {
      try {
        const smtp = await transport();
        const sender = { name: senderName, address: from };
        await smtp.sendMail({ ...message, from: sender, attachments: inlineImages });
      } catch (error) {
        logger.warn('Sending an email failed', String(error));
        throw new Refusal('unreachable', reasonFor(error));
      }
    },
  };
}
