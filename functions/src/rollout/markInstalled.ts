import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { stageOf, type markInstalledCall } from '../../../domain/rollout/storeShare';
import type { Handler } from '../common/feature';
import { readOwnPhoto } from '../deliveries/ownPhoto';
import { attachToOrder } from '../files/fileAccess';
import { readOrder } from '../orders/orderStore';
import { writeDestination } from '../shipments/destinationStore';
import { recordOnStore } from './shareStore';

export const markInstalled: Handler<typeof markInstalledCall> = (call, { orderId, photoId }) =>
  call.commit(async work => {
    const { locationId } = call.user;
    const order = await readOrder(work, orderId);
    const destination =
      locationId && (await work.tx.get(work.org.destinationsOf(orderId).doc(locationId))).data();
    if (!order.campaign || !destination) throw noAccess();
    if (destination.installation) {
      throw new Refusal(
        'wrongState',
        `${destination.installation.byName} has already marked it installed`,
      );
    }
    if (stageOf(destination) !== 'delivered')
      throw new Refusal('wrongState', 'Not all of it has been received yet');

    attachToOrder(work, await readOwnPhoto(call, work, photoId), orderId);
    writeDestination(work, order, {
      ...destination,
      installation: { photoId, byName: work.actorName, at: work.now },
    });
    recordOnStore(work, order, destination, { type: 'campaign.installed', title: 'Installed' });
    return null;
  });
