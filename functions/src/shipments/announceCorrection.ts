import { found } from '../common/documents';
import { ofType, type Reaction } from '../common/feature';
import { emailOrdererOn, getOrder } from '../orders/orderEmails';
import { emailStaff } from '../rollout/announceToStores';
import { TRACKING_CORRECTED } from './correctTracking';

/** Whoever was sent the wrong number gets the right one, unless the parcel has arrived. */
export const announceCorrection: Reaction = {
  to: ofType(TRACKING_CORRECTED),
  async run(context, activity) {
    if (activity.refId === null) return;
    const shipment = found(await context.org.shipments.doc(activity.refId).get(), 'shipment');
    if (shipment.deliveredAt !== null) return;
    const { campaign } = await getOrder(context, shipment.orderId);
    if (campaign) await emailStaff(context, [shipment], activity);
    else await emailOrdererOn(TRACKING_CORRECTED, 'shipped').run(context, activity);
  },
};
