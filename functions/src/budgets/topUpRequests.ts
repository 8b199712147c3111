import type { CollectionReference } from 'firebase-admin/firestore';
import type { Activity } from '../../../domain/activity/activity';
import {
  describeTopUpRequest,
  type answerTopUpCall,
  type requestTopUpCall,
  type TopUpRequest,
} from '../../../domain/budgets/topUpRequest';
import { Refusal } from '../../../domain/calls/refusal';
import { LINKED_SCREENS } from '../../../domain/emails/screenPaths';
import { formatAmount } from '../../../domain/money/format';
import { monthOf } from '../../../domain/time/calendar';
import { found, readAll, rowsOf } from '../common/documents';
import type { EmailWriter, Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext } from '../common/work';
import { emailOnce } from '../emails/queueEmail';
import { activeAdmins } from '../users/admins';
import { grantTopUp } from './topUp';

export const TOP_UP_ASKED = 'budget.topUpAsked';
export const TOP_UP_ANSWERED = 'budget.topUpAnswered';

export function topUpRequestsOf(org: OrgStore): CollectionReference<TopUpRequest> {
  return org.collection('topUpRequests');
}

const about = ({ id, departmentId, departmentName }: TopUpRequest) => ({
  subject: { kind: 'department', id: departmentId, name: departmentName },
  refId: id,
});

export const requestTopUp: Handler<typeof requestTopUpCall> = (
  { commit, user },
  { amount, reason },
) =>
  commit(async ({ tx, org, now, record }) => {
    if (!user.departmentId) throw new Refusal('wrongState', 'You have no department to top up');
    const [orgDoc, departmentDoc, open] = await Promise.all([
      tx.get(org.ref),
      tx.get(org.departments.doc(user.departmentId)),
      tx.get(
        topUpRequestsOf(org).where('userId', '==', user.id).where('open', '==', true).limit(1),
      ),
    ]);
    if (!open.empty)
      throw new Refusal('wrongState', 'Your last request is still waiting for an answer');

    const { currency } = found(orgDoc, 'organisation');
    const request: TopUpRequest = {
      id: topUpRequestsOf(org).doc().id,
      userId: user.id,
      userName: user.displayName,
      departmentId: user.departmentId,
      departmentName: found(departmentDoc, 'department').name,
      amount,
      currency,
      reason,
      createdAt: now,
      open: true,
      answer: null,
    };
    tx.create(topUpRequestsOf(org).doc(request.id), request);
    const title = `Asked for a top-up of ${formatAmount(amount, currency)}`;
    record({ type: TOP_UP_ASKED, title, detail: reason, ...about(request) });
    return { id: request.id };
  });

export const answerTopUp: Handler<typeof answerTopUpCall> = (
  call,
  { topUpRequestId, granted, comment },
) =>
  call.commit(async work => {
    const { tx, org, now } = work;
    const ref = topUpRequestsOf(org).doc(topUpRequestId);
    const request = found(await tx.get(ref), 'request');
    if (request.answer)
      throw new Refusal('wrongState', `${request.answer.byName} has already answered`);

    if (granted > 0) {
      const { timeZone, currency } = found(await tx.get(org.ref), 'organisation');
      const department = found(
        await tx.get(org.departments.doc(request.departmentId)),
        'department',
      );
      const topUp = { month: monthOf(now, timeZone), amount: granted, reason: request.reason };
      grantTopUp(work, department, topUp, currency);
    }
    tx.update(ref, { open: false, answer: { granted, comment, byName: work.actorName, at: now } });
    const title = `${granted > 0 ? 'Granted' : 'Declined'} ${request.userName}’s top-up`;
    work.record({ type: TOP_UP_ANSWERED, title, detail: comment, ...about(request) });
    return null;
  });

/** The admins hear of a request, and whoever asked hears the answer. */
export async function emailAboutTopUp(
  context: OrgContext,
  { id, type, refId, subject }: Activity,
): Promise<void> {
  if (!refId) return;
  const { db, org } = context;
  const { userId } = found(await topUpRequestsOf(org).doc(refId).get(), 'request');
  const readers =
    type === TOP_UP_ASKED
      ? rowsOf(await activeAdmins(org).get()).filter(admin => admin.id !== userId)
      : await readAll(db, [org.users.doc(userId)]);
  await emailOnce(context, { type: 'topUp', refId, about: subject.name, occasion: id }, readers);
}

export const topUpEmail: EmailWriter = async ({ org }, { refId, userId }) => {
  const request = found(await topUpRequestsOf(org).doc(refId).get(), 'request');
  if (userId === request.userId) {
    return {
      subject: `Your budget top-up was ${request.answer?.granted ? 'granted' : 'declined'}`,
      paragraphs: [describeTopUpRequest(request)],
      tables: [],
      link: { label: 'Open your cart', path: LINKED_SCREENS.cart },
    };
  }
  return {
    subject: `${request.departmentName} asks for a budget top-up`,
    paragraphs: [
      `${request.userName} asks for ${formatAmount(request.amount, request.currency)} and wrote:`,
      request.reason,
    ],
    tables: [],
    link: { label: 'Answer', path: LINKED_SCREENS.waiting },
  };
};
