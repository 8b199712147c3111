import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../domain/calls/refusal';
import type { EmailLog } from '../../../domain/emails/emailLog';
import { fileIdOf, thumbnailOf } from '../../../domain/files/storedFile';
import { MINUTE, SECOND } from '../../../domain/time/durations';
import { found } from '../common/documents';
import type { Feature, JobKind } from '../common/feature';
import type { Email } from '../common/mailer';
import type { OrgContext } from '../common/work';
import { readFile } from '../files/fileStore';
import { emailHtml, emailText, LOGO_CID } from './layout';
import { EMAIL_JOB, requireStillAddressed } from './queueEmail';

type Writers = NonNullable<Feature['emails']>;

const RETRY_WAITS = [15 * SECOND, MINUTE, 5 * MINUTE];

async function inlineLogo(context: OrgContext, logoUrl: string): Promise<Email['inlineImages']> {
  const { file, bytes } = await readFile(context, thumbnailOf(fileIdOf(logoUrl)));
  return [{ cid: LOGO_CID, filename: file.name, contentType: file.contentType, content: bytes }];
}

async function deliver(context: OrgContext, writers: Writers, log: EmailLog): Promise<void> {
  const write = writers[log.type];
  if (!write) throw new Error(`No feature writes ${log.type} emails`);
  const { ref, users } = context.org;
  const [orgDoc, userDoc] = await Promise.all([ref.get(), users.doc(log.userId).get()]);
  requireStillAddressed(found(userDoc, 'user'), log);
  const organisation = found(orgDoc, 'organisation');
  const content = await write(context, log, organisation);
  const url = `${context.appUrl.replace(/\/$/, '')}/${content.link.path}`;
  await context.mailer.send({
    senderName: organisation.name,
    to: { name: log.userName, address: log.to },
    subject: content.subject,
    text: emailText(content, organisation, url),
    html: emailHtml(content, organisation, url),
    inlineImages: organisation.logoUrl ? await inlineLogo(context, organisation.logoUrl) : [],
  });
}

/** Each step is one attempt. Retrying a failed job starts a new round of attempts. */
export function emailJob(writers: Writers): JobKind<null> {
  return {
    ...EMAIL_JOB,
    async step(context, { id, progress }) {
      const sent = { state: null, progress: { done: 1, total: 1 }, finished: true };
      const ref = context.org.emailLogs.doc(id);
      const log = found(await ref.get(), 'email');
      if (log.status === 'sent') return sent;

      try {
        await deliver(context, writers, log);
      } catch (error) {
        if (!(error instanceof Refusal)) logger.error(`Email ${id} could not be made`, error);
        const reason = error instanceof Refusal ? error.message : 'The email could not be made';
        const failures = [...log.failures, { at: context.clock.now(), reason }];
        const waitMs = RETRY_WAITS[log.failures.length % (RETRY_WAITS.length + 1)];
        await ref.update({ failures, status: waitMs ? 'queued' : 'failed' });
        if (!waitMs) throw new Refusal('unreachable', reason);
        return { state: null, progress, finished: false, waitMs };
      }
      await ref.update({ status: 'sent', sentAt: context.clock.now() });
      return sent;
    },
  };
}
