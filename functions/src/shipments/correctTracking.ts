import isMatch from 'lodash/isMatch';
import { invalidField } from '../../../domain/calls/refusal';
import type { correctTrackingCall } from '../../../domain/shipments/contracts';
import { trackingLabel } from '../../../domain/shipments/shipment';
import { dotted } from '../../../domain/words';
import type { Handler } from '../common/feature';
import { recordOnOrder, writeOrder } from '../orders/orderStore';
import { writeDestination } from './destinationStore';
import { readDelivery } from './markDelivered';

export const TRACKING_CORRECTED = 'order.trackingCorrected';

export const correctTracking: Handler<typeof correctTrackingCall> = (
  call,
  { shipmentId, ...tracking },
) =>
  call.commit(async work => {
    const { shipment, order, destination } = await readDelivery(work, shipmentId);
    if (isMatch(shipment, tracking))
      throw invalidField('trackingNumber', 'The shipment has this already');

    work.tx.update(work.org.shipments.doc(shipmentId), { ...tracking, corrected: true });
    const inTransit = destination.inTransit.map(each =>
      each.id === shipmentId ? { ...each, ...tracking } : each,
    );
    writeDestination(work, order, { ...destination, inTransit });
    recordOnOrder(work, order, {
      type: TRACKING_CORRECTED,
      title: 'Tracking corrected',
      detail: dotted(
        order.campaign && shipment.locationName,
        `${trackingLabel(tracking)}, not ${trackingLabel(shipment)}`,
      ),
      refId: shipmentId,
    });
    const wasLatest = order.latestTracking !== null && isMatch(shipment, order.latestTracking);
    return writeOrder(work, order, wasLatest ? { ...order, latestTracking: tracking } : order);
  });
