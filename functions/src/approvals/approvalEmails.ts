import type { Activity } from '../../../domain/activity/activity';
import { HELD_BY_ADMINS, isEligible } from '../../../domain/approvals/route';
import { screenPath } from '../../../domain/emails/screenPaths';
import { formatAmount } from '../../../domain/money/format';
import { found, readAll, rowsOf } from '../common/documents';
import type { EmailWriter } from '../common/feature';
import type { OrgContext } from '../common/work';
import { emailOnce } from '../emails/queueEmail';
import { getOrder, orderLink, orderTables } from '../orders/orderEmails';
import { activeAdmins } from '../users/admins';

/** The activity's `refId` is the holder that the order was sent to. */
export async function emailHolders(context: OrgContext, activity: Activity): Promise<void> {
  const { db, org } = context;
  const order = await getOrder(context, activity.subject.id);
  const holder = activity.refId ?? HELD_BY_ADMINS;
  const holders =
    holder === HELD_BY_ADMINS
      ? rowsOf(await activeAdmins(org).get()).filter(admin =>
          isEligible(admin.id, order.userId, order.approvalChain),
        )
      : await readAll(db, [org.users.doc(holder)]);
  const about = activity.subject.name;
  await emailOnce(
    context,
    { type: 'approvalNeeded', refId: order.id, about, occasion: activity.id },
    holders,
  );
}

export const approvalNeededEmail: EmailWriter = async (context, { refId }) => {
  const order = await getOrder(context, refId);
  const total = formatAmount(order.total, order.currency);
  return {
    subject: `Order ${order.number} needs your approval`,
    paragraphs: [`${order.userName} ordered ${total} of materials for ${order.departmentName}.`],
    tables: orderTables(order),
    link: { label: 'Review order', path: screenPath('approval', order.id) },
  };
};

export const rejectedEmail: EmailWriter = async (context, { refId }) => {
  const action = found(await context.org.approvalActions.doc(refId).get(), 'decision');
  const order = await getOrder(context, action.orderId);
  return {
    subject: `Order ${order.number} was rejected`,
    paragraphs: [`${action.approverName} rejected your order and wrote:`, action.comment],
    tables: orderTables(order),
    link: orderLink(order),
  };
};
