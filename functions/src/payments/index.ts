import type { Activity } from '../../../domain/activity/activity';
import { formatAmount } from '../../../domain/money/format';
import {
  cardSupportCall,
  payInvoiceCall,
  saveCostCentreCall,
} from '../../../domain/payments/contracts';
import { unlessDoneBefore } from '../common/documents';
import { ofType, serve, type EmailWriter, type Feature } from '../common/feature';
import { transact, type OrgContext } from '../common/work';
import { issueCreditNote, issueInvoice } from '../invoices/issue';
import { emailOrdererOn, getOrder, orderLink, orderTables } from '../orders/orderEmails';
import { PAYMENT_NEEDED } from './outcomeWords';
import { payInvoice } from './payInvoice';
import { paymentJob, startPaymentJob } from './paymentJob';
import { saveCostCentre } from './saveCostCentre';

/** Issues the papers that an order is owed, and then has its money brought into line. */
async function followOrder(context: OrgContext, activity: Activity): Promise<void> {
  const { id, type, subject, refId } = activity;
  const order = await getOrder(context, subject.id);
  const invoice = await issueInvoice(context, order);
  if (invoice && refId && type === 'order.credited') await issueCreditNote(context, invoice, refId);
  if (order.paymentMethod === 'card' || (invoice && type !== 'order.approved')) {
    await unlessDoneBefore(transact(context, null, work => startPaymentJob(work, order, id)));
  }
}

const paymentNeededEmail: EmailWriter = async (context, { refId }) => {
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

export const payments: Feature = {
  useCases: [
    serve(cardSupportCall, ({ gateway }: OrgContext) =>
      Promise.resolve({ hasGateway: Boolean(gateway) }),
    ),
    serve(payInvoiceCall, payInvoice),
    serve(saveCostCentreCall, saveCostCentre),
  ],
  reactions: [
    {
      to: ofType('order.approved', 'order.rejected', 'order.cancelled', 'order.credited'),
      run: followOrder,
    },
    emailOrdererOn(PAYMENT_NEEDED.type, 'paymentNeeded'),
  ],
  jobs: [paymentJob],
  emails: { paymentNeeded: paymentNeededEmail },
};
