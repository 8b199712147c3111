import { formatAmount } from '../../../domain/money/format';
import type { EmailWriter } from '../common/feature';
import { orderLink, orderTables } from '../orders/orderEmails';
import { getOrder } from '../orders/orderStore';

export const paymentNeededEmail: EmailWriter = async (context, { refId }) => {
  const order = await getOrder(context, refId);
  return {
    subject: `Order ${order.number} needs payment`,
    paragraphs: [
      'Your order is approved, but your card could not be charged. A hold lasts about a week.',
      `Production starts once its invoice for ${formatAmount(order.total, order.currency)} is paid.`,
    ],
    tables: orderTables(order),
    link: orderLink(order),
  };
};
