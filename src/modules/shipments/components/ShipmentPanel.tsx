import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { canManageOrder, type Order } from '../../../../domain/orders/order';
import { markDeliveredCall } from '../../../../domain/shipments/contracts';
import { describeContents, type Shipment } from '../../../../domain/shipments/shipment';
import { dayOf } from '../../../../domain/time/calendar';
import { formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { announce, Button, FieldError, Txt } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { ReceiptActions } from '../../deliveries/components/ReceiptActions';
import { CorrectTrackingDialog } from './CorrectTrackingDialog';
import { ParcelPanel } from './ParcelPanel';
import { SlipButton } from './SlipButton';
import { TrackingLink } from './TrackingLink';

function AdminActions({ shipment }: { shipment: Shipment }): ReactElement {
  const deliver = useCall(markDeliveredCall, { onDone: () => announce('Marked as delivered') });
  const [correcting, setCorrecting] = useState(false);
  const { id: shipmentId, orderId, locationId, deliveredAt } = shipment;
  return (
    <>
      {deliveredAt === null && (
        <>
          <Button
            label="Mark delivered"
            look="soft"
            small
            online
            pending={deliver.pending}
            onPress={() => deliver.send({ shipmentId })}
          />
          <SlipButton orderId={orderId} locationId={locationId} shipmentId={shipmentId} />
        </>
      )}
      <Button
        label="Correct tracking"
        look="outline"
        small
        online
        onPress={() => setCorrecting(true)}
      />
      <FieldError message={deliver.refusal?.message} />
      {correcting && (
        <CorrectTrackingDialog shipment={shipment} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}

export function ShipmentPanel({
  order,
  shipment,
}: {
  order: Order;
  shipment: Shipment;
}): ReactElement {
  const { user, organisation } = useMembership();
  const today = useToday();
  const { quantities, shippedAt, deliveredAt } = shipment;
  const day = (at: number): string => formatShortDay(dayOf(at, organisation.timeZone), today);

  return (
    <ParcelPanel
      label="Shipment"
      icon={deliveredAt ? PackageCheck : Truck}
      mood={deliveredAt ? 'good' : 'info'}
      actions={
        canManageOrder(user, order) && (
          <>
            {user.role === 'admin' && <AdminActions shipment={shipment} />}
            <ReceiptActions order={order} shipment={shipment} />
          </>
        )
      }
    >
      <TrackingLink tracking={shipment} />
      <Txt kind="small">
        {dotted(
          order.campaign && shipment.locationName,
          `Sent ${day(shippedAt)}`,
          deliveredAt ? `Arrived ${day(deliveredAt)}` : 'On its way',
        )}
      </Txt>
      <Txt kind="small">
        {dotted(shipment.replacement && 'Replacement', describeContents(order, quantities))}
      </Txt>
    </ParcelPanel>
  );
}
