import type { Activity } from '../../../domain/activity/activity';
import { HELD_BY_ADMINS } from '../../../domain/approvals/route';
import { EMAIL_TYPE_NAMES, type EmailType } from '../../../domain/emails/emailLog';
import { derivedId } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import { forEachOf, type Comparison } from './Comparison';

const OWED: Record<Activity['type'], EmailType> = {
  'order.approved': 'orderConfirmed',
  'order.awaitingDecision': 'approvalNeeded',
  'order.rejected': 'rejected',
  'order.shipped': 'shipped',
};

/** Every event that owes a named person an email has a log row for it. */
export function compareEmails(org: OrgStore, figures: Comparison): Promise<void> {
  return forEachOf(org.activity.where('type', 'in', Object.keys(OWED)), async activity => {
    const type = OWED[activity.type];
    const order = (await org.orders.doc(activity.subject.id).get()).data();
    const userId = type === 'approvalNeeded' ? activity.refId : order?.userId;
    // A campaign's shipments are announced to its stores instead.
    if (!type || !userId || userId === HELD_BY_ADMINS || (type === 'shipped' && order?.campaign))
      return;
    if ((await org.emailLogs.doc(derivedId(activity.id, type, userId)).get()).exists) return;

    const user = (await org.users.doc(userId).get()).data();
    // Someone whose record has changed since may have been disabled at the time.
    if (!user?.active || user.updatedAt > activity.at) return;
    figures.check(`${activity.subject.name}, "${EMAIL_TYPE_NAMES[type]}" emails`, 0, 1);
  });
}
