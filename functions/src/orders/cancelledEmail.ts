import { found } from '../common/documents';
import type { EmailWriter, Reaction } from '../common/feature';
import { emailOrdererOn, orderLink, orderTables } from './orderEmails';
import { getOrder } from './orderStore';

const toOrderer = emailOrdererOn('order.cancelled', 'orderCancelled');

/** The email refers to the activity record, which alone holds who cancelled and why. */
export const emailIfCancelledByAnother: Reaction = {
  to: toOrderer.to,
  async run(context, activity) {
    const { userId } = await getOrder(context, activity.subject.id);
    if (activity.actorId !== userId)
      await toOrderer.run(context, { ...activity, refId: activity.id });
  },
};

export const cancelledEmail: EmailWriter = async (context, { refId }) => {
  const { subject, actorName, detail } = found(
    await context.org.activity.doc(refId).get(),
    'cancellation',
  );
  const order = await getOrder(context, subject.id);
  const news = `${actorName} cancelled your order`;
  return {
    subject: `Order ${order.number} was cancelled`,
    paragraphs: detail ? [`${news} and wrote:`, detail] : [`${news}.`],
    tables: orderTables(order),
    link: orderLink(order),
  };
};
