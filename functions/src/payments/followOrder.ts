import type { Activity } from '../../../domain/activity/activity';
import { unlessDoneBefore } from '../common/documents';
import { transact, type OrgContext } from '../common/work';
import { issueCreditNote, issueInvoice } from '../invoices/issue';
import { getOrder } from '../orders/orderStore';
import { startPaymentJob } from './paymentJob';

/** Issues the papers that an order is owed, and then has its money brought into line. */
export async function followOrder(context: OrgContext, activity: Activity): Promise<void> {
  const { id, type, subject, refId } = activity;
  const order = await getOrder(context, subject.id);
  const invoice = await issueInvoice(context, order);
  if (invoice && refId && type === 'order.credited') await issueCreditNote(context, invoice, refId);
  if (order.paymentMethod === 'card' || (invoice && type !== 'order.approved')) {
    await unlessDoneBefore(transact(context, null, work => startPaymentJob(work, order, id)));
  }
}
