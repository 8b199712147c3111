import type { Activity } from '../../../domain/activity/activity';
import { REMEDY_NAMES } from '../../../domain/deliveries/problem';
import { found, rowsOf } from '../common/documents';
import type { EmailWriter } from '../common/feature';
import type { OrgContext } from '../common/work';
import { emailOnce } from '../emails/queueEmail';
import { orderLink } from '../orders/orderEmails';
import { activeAdmins } from '../users/admins';
import { problemsOf } from './problemStore';

export async function emailAdminsOfProblem(
  context: OrgContext,
  { id, refId, subject }: Activity,
): Promise<void> {
  if (!refId) return;
  const admins = rowsOf(await activeAdmins(context.org).get());
  await emailOnce(
    context,
    { type: 'deliveryProblem', refId, about: subject.name, occasion: id },
    admins,
  );
}

export async function emailAnswer(
  context: OrgContext,
  { id, refId, subject }: Activity,
): Promise<void> {
  if (!refId) return;
  const { userId } = found(await problemsOf(context.org).doc(refId).get(), 'problem');
  const reporter = found(await context.org.users.doc(userId).get(), 'user');
  const email = { refId, about: subject.name, occasion: id };
  await emailOnce(context, { ...email, type: 'problemAnswered' }, [reporter]);
}

export const problemEmail: EmailWriter = async ({ org }, { refId, type }) => {
  const { orderId, orderNumber, userName, summary, comment, answer } = found(
    await problemsOf(org).doc(refId).get(),
    'problem',
  );
  const [subject, ...paragraphs] =
    type === 'problemAnswered' && answer
      ? [
          `Your report on order ${orderNumber} was answered`,
          summary,
          `${answer.byName} answered: ${REMEDY_NAMES[answer.remedy]}.`,
          answer.comment,
        ]
      : [
          `A problem with order ${orderNumber}`,
          `${userName} reported a problem.`,
          summary,
          comment,
        ];
  return {
    subject,
    paragraphs: paragraphs.filter(Boolean),
    tables: [],
    link: orderLink({ id: orderId }),
  };
};
