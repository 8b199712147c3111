import { found } from '../common/documents';
import { ofType, type Reaction } from '../common/feature';
import { emailOrdererOn } from '../orders/orderEmails';
import { getOrder } from '../orders/orderStore';
import { emailStaff } from '../rollout/announceToStores';
import { TRACKING_CORRECTED } from './correctTracking';

/** Tells whoever is waiting for one shipment: the orderer, or the staff of a campaign's store. */
export const announceShipment: Reaction = {
  to: ofType('order.shipped', TRACKING_CORRECTED),
  async run(context, activity) {
    if (activity.refId === null) return;
    const shipment = found(await context.org.shipments.doc(activity.refId).get(), 'shipment');
    if (activity.type === TRACKING_CORRECTED && shipment.deliveredAt !== null) return;
    const { campaign } = await getOrder(context, shipment.orderId);
    if (campaign) await emailStaff(context, [shipment], activity);
    else await emailOrdererOn(activity.type, 'shipped').run(context, activity);
  },
};
