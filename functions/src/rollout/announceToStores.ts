import type { Activity } from '../../../domain/activity/activity';
import type { Shipment } from '../../../domain/shipments/shipment';
import { readAll, rowsOf, unlessDoneBefore } from '../common/documents';
import type { JobKind } from '../common/feature';
import { readWhereIn } from '../common/readWhereIn';
import { transact, type OrgContext } from '../common/work';
import { emailOnce } from '../emails/queueEmail';
import { startJob } from '../jobs/queue';
import { getOrder, readOrder } from '../orders/orderStore';
import { writeShare } from './shareStore';

/** The index entries of their search keys count towards a transaction's 10 MiB. */
const STORES_PER_STEP = 50;

/** Brings every store's share into line with the order as it is now. */
export const sharesJob: JobKind<{ orderId: string }> = {
  name: 'storeShares',
  lane: 'light',
  step: (context, { state, progress }) =>
    transact(context, null, async work => {
      const order = await readOrder(work, state.orderId);
      const ids = order.locationIds.slice(progress.done, progress.done + STORES_PER_STEP);
      const refs = ids.map(id => work.org.destinationsOf(order.id).doc(id));
      for (const destination of await readAll(work.tx, refs)) writeShare(work, order, destination);
      const done = progress.done + ids.length;
      return { state, progress: { ...progress, done }, finished: done >= order.locationIds.length };
    }),
};

export async function followCampaign(context: OrgContext, activity: Activity): Promise<void> {
  const { id: orderId, campaign, locationIds } = await getOrder(context, activity.subject.id);
  if (!campaign) return;
  const job = {
    id: `shares-${activity.id}`,
    title: `Telling the stores about ${campaign.name}`,
    state: { orderId },
    total: locationIds.length,
  };
  await unlessDoneBefore(transact(context, null, work => startJob(work, sharesJob, job)));
}

/** Each shipment is announced to the staff of its own store. */
export async function emailStaff(
  context: OrgContext,
  shipments: Shipment[],
  activity: Activity,
): Promise<void> {
  const stores = shipments.map(shipment => shipment.locationId);
  const staff = await readWhereIn(context.org.users, 'locationId', stores);
  for (const { id, locationId } of shipments) {
    const email = { refId: id, about: activity.subject.name, occasion: `${activity.id}-${id}` };
    const readers = staff.filter(user => user.locationId === locationId);
    await emailOnce(context, { ...email, type: 'shipped' }, readers);
  }
}

export async function emailStores(context: OrgContext, activity: Activity): Promise<void> {
  const dispatched = context.org.shipments.where('dispatchId', '==', activity.refId);
  await emailStaff(context, rowsOf(await dispatched.get()), activity);
}
