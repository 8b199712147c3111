import type { Activity } from '../../../domain/activity/activity';
import { isInForce } from '../../../domain/approvals/delegation';
import { HELD_BY_ADMINS, isEligible } from '../../../domain/approvals/route';
import { screenPath } from '../../../domain/emails/screenPaths';
import { formatAmount } from '../../../domain/money/format';
import { canDecide } from '../../../domain/users/user';
import { found, readAll, rowsOf } from '../common/documents';
import type { EmailWriter } from '../common/feature';
import type { OrgContext } from '../common/work';
import { emailOnce } from '../emails/queueEmail';
import { orderLink, orderTables } from '../orders/orderEmails';
import { getOrder } from '../orders/orderStore';
import { activeAdmins } from '../users/admins';
import { readHoldersDelegation } from './delegations';

/** The activity's `refId` is the holder that the order was sent to. */
export async function emailHolders(context: OrgContext, activity: Activity): Promise<void> {
  const { db, org } = context;
  const order = await getOrder(context, activity.subject.id);
  const holder = activity.refId ?? HELD_BY_ADMINS;
  const now = context.clock.now();
  const delegateIds = (await readHoldersDelegation(db, org, { ...order, holder }))
    .filter(delegation => isInForce(delegation, now))
    .map(delegation => delegation.delegateId);
  const eligible = (id: string): boolean => isEligible(id, order.userId, order.approvalChain);
  const holders =
    holder === HELD_BY_ADMINS
      ? rowsOf(await activeAdmins(org).get()).filter(admin => eligible(admin.id))
      : await readAll(
          db,
          [holder, ...delegateIds.filter(eligible)].map(id => org.users.doc(id)),
        );
  const about = activity.subject.name;
  await emailOnce(
    context,
    { type: 'approvalNeeded', refId: order.id, about, occasion: activity.id },
    holders.filter(canDecide),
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

async function getDecision(context: OrgContext, refId: string) {
  const action = found(await context.org.approvalActions.doc(refId).get(), 'decision');
  return { action, order: await getOrder(context, action.orderId) };
}

export const rejectedEmail: EmailWriter = async (context, { refId }) => {
  const { action, order } = await getDecision(context, refId);
  return {
    subject: `Order ${order.number} was rejected`,
    paragraphs: [`${action.approverName} rejected your order and wrote:`, action.comment],
    tables: orderTables(order),
    link: orderLink(order),
  };
};

export const loweredEmail: EmailWriter = async (context, { refId }) => {
  const { action, order } = await getDecision(context, refId);
  return {
    subject: `Order ${order.number} has lower quantities`,
    paragraphs: [
      action.lowered,
      `${action.approverName} made this change and wrote:`,
      action.comment,
    ],
    tables: orderTables(order),
    link: orderLink(order),
  };
};
