import { DAY, HOUR } from '../../../domain/time/durations';
import type { EmailWriter } from '../common/feature';
import { issuePasswordLink } from './passwordLinks';

export const invitationEmail: EmailWriter = async (context, log, { name }) => ({
  subject: `You are invited to ${name}`,
  paragraphs: [
    `Hello ${log.userName},`,
    `${name} orders its print and marketing materials through Cropmark. Choose a password, then sign in as ${log.to}.`,
    'The link works once, for 7 days.',
  ],
  tables: [],
  link: { label: 'Set your password', path: await issuePasswordLink(context, log, 7 * DAY) },
});

export const passwordResetEmail: EmailWriter = async (context, log, { name }) => ({
  subject: 'Reset your password',
  paragraphs: [
    `Someone asked to reset the password of ${log.to} at ${name}. The link works once, for an hour.`,
    'If it was not you, ignore this email. Your password stays as it is.',
  ],
  tables: [],
  link: { label: 'Set a new password', path: await issuePasswordLink(context, log, HOUR) },
});
