import isEmpty from 'lodash/isEmpty';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { locationLabel } from '../../../../domain/locations/location';
import type { Order } from '../../../../domain/orders/order';
import { SPENDING_STATUSES } from '../../../../domain/orders/status';
import { describeContents, leftToShip } from '../../../../domain/shipments/shipment';
import { dotted } from '../../../../domain/words';
import { Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useDestination } from '../hooks/useShipments';
import { CloseRestButton } from './CloseRestButton';
import { ParcelPanel } from './ParcelPanel';
import { SlipButton } from './SlipButton';

/** What a destination is still owed, or what it will never get because the rest was closed. */
export function StillToShip({
  order,
  locationId,
}: {
  order: Order;
  locationId: string;
}): ReactElement | null {
  const isAdmin = useMembership().user.role === 'admin';
  const destination = useDestination(order, locationId).data;
  if (!destination || !SPENDING_STATUSES.includes(order.status)) return null;
  const isOpen = isEmpty(destination.closed);
  const units = isOpen ? leftToShip(destination) : destination.closed;
  if (isEmpty(units)) return null;

  const label = isOpen ? 'Still to ship' : 'Closed and credited';
  return (
    <ParcelPanel
      label={label}
      icon={isOpen ? PackageOpen : PackageX}
      mood={isOpen ? 'caution' : 'neutral'}
      actions={
        isAdmin &&
        isOpen && (
          <>
            <SlipButton orderId={order.id} locationId={locationId} shipmentId={null} />
            <CloseRestButton order={order} destination={destination} />
          </>
        )
      }
    >
      <Txt kind="strong">{dotted(label, order.campaign && locationLabel(destination.address))}</Txt>
      <Txt kind="small">{describeContents(order, units)}</Txt>
    </ParcelPanel>
  );
}
