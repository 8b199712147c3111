import type { Activity } from '../../../domain/activity/activity';
import type { EmailType } from '../../../domain/emails/emailLog';
import { screenPath } from '../../../domain/emails/screenPaths';
import { formatAmount } from '../../../domain/money/format';
import type { Order } from '../../../domain/orders/order';
import { formatDay } from '../../../domain/time/format';
import { formatCount } from '../../../domain/words';
import { found } from '../common/documents';
import { ofType, type EmailContent, type EmailWriter, type Reaction } from '../common/feature';
import { emailOnce } from '../emails/queueEmail';
import { getOrder } from './orderStore';

/** The email is about the activity's `refId` if it has one, and otherwise about the order. */
export function emailOrdererOn(activityType: Activity['type'], type: EmailType): Reaction {
  return {
    to: ofType(activityType),
    async run(context, { id, subject, refId }) {
      const order = await getOrder(context, subject.id);
      const orderer = found(await context.org.users.doc(order.userId).get(), 'user');
      const email = { type, refId: refId ?? order.id, about: subject.name, occasion: id };
      await emailOnce(context, email, [orderer]);
    },
  };
}

export function orderTables(order: Order): EmailContent['tables'] {
  const money = (amount: number): string => formatAmount(amount, order.currency);
  const costs = order.lines.map((line): [string, string] => [
    `${formatCount(line.qty)} × ${line.itemName}`,
    money(line.amount),
  ]);
  if (order.shipping > 0) costs.push(['Shipping', money(order.shipping)]);
  if (order.tax > 0) costs.push(['Tax', money(order.tax)]);
  costs.push(['Total', money(order.total)]);

  const delivery: [string, string][] = [['Ship to', order.locationName]];
  if (order.campaign) delivery.unshift(['Campaign', order.campaign.name]);
  if (order.neededBy) delivery.push(['Needed by', formatDay(order.neededBy)]);
  if (order.note) delivery.push(['Note', order.note]);
  return [costs, delivery];
}

export function orderLink(order: Pick<Order, 'id'>): EmailContent['link'] {
  return { label: 'View order', path: screenPath('order', order.id) };
}

export const orderConfirmedEmail: EmailWriter = async (context, { refId }) => {
  const order = await getOrder(context, refId);
  return {
    subject: `Order ${order.number} is confirmed`,
    paragraphs: ['Your order is approved. We will email you again when it ships.'],
    tables: orderTables(order),
    link: orderLink(order),
  };
};
