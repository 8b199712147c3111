import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/orders/order';
import { SPENDING_STATUSES } from '../../../../domain/orders/status';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { Button, Column, Dialog, Loaded, Row, Txt, type Loadable } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useShipments, useShipmentsTo } from '../hooks/useShipments';
import { useSlipStore } from '../hooks/useSlipStore';
import { CloseRestButton } from './CloseRestButton';
import { ShipmentPanel } from './ShipmentPanel';
import { StillToShip } from './StillToShip';
import { StoreChooser } from './StoreChooser';

function Panels({ order, from }: { order: Order; from: Loadable<Shipment[]> }): ReactElement {
  return (
    <Loaded from={from} skeleton={{ rows: 1, height: 96 }}>
      {shipments =>
        shipments.map(shipment => (
          <ShipmentPanel key={shipment.id} order={order} shipment={shipment} />
        ))
      }
    </Loaded>
  );
}

function OfOrder({ order }: { order: Order }): ReactElement {
  return (
    <>
      <Panels order={order} from={useShipments(order)} />
      {order.locationId !== null && <StillToShip order={order} locationId={order.locationId} />}
    </>
  );
}

function OfStore({ order, locationId }: { order: Order; locationId: string }): ReactElement {
  return (
    <>
      <Panels order={order} from={useShipmentsTo(order, locationId)} />
      <StillToShip order={order} locationId={locationId} />
    </>
  );
}

/** The latest few shipments, or one store's, so that the reads do not grow with the campaign. */
function OfCampaign({ order }: { order: Order }): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const slipStore = useSlipStore();
  const [chosen, setChosen] = useState<string | null>(null);
  const [choosing, setChoosing] = useState(false);
  const locationId = slipStore ?? chosen;
  const { openDestinations, shipmentsInTransit, locationIds, latestTracking } = order;
  const choose = (id: string): void => {
    setChosen(id);
    setChoosing(false);
  };

  return (
    <>
      <Row wrap gap="sm">
        <Column gap="none" style={styles.words}>
          <Txt kind="strong">
            {latestTracking && !locationId ? 'Latest shipments' : 'Shipments'}
          </Txt>
          <Txt kind="small">
            {dotted(
              `${formatCount(openDestinations)} of ${countOf(locationIds.length, 'store')} left to ship`,
              shipmentsInTransit > 0 && `${formatCount(shipmentsInTransit)} on the way`,
            )}
          </Txt>
        </Column>
        {isAdmin && !slipStore && (
          <Button
            label="Find a store"
            icon={Search}
            look="outline"
            small
            online
            onPress={() => setChoosing(true)}
          />
        )}
        {isAdmin && !locationId && <CloseRestButton order={order} destination={null} />}
        {chosen !== null && (
          <Button label="All stores" look="outline" small onPress={() => setChosen(null)} />
        )}
      </Row>
      {locationId ? (
        <OfStore order={order} locationId={locationId} />
      ) : (
        latestTracking && <OfOrder order={order} />
      )}
      {choosing && (
        <Dialog title="Find a store" holdsList onClose={() => setChoosing(false)}>
          <StoreChooser order={order} onChoose={choose} />
        </Dialog>
      )}
    </>
  );
}

export function OrderShipments({ order }: { order: Order }): ReactElement | null {
  if (order.campaign && SPENDING_STATUSES.includes(order.status))
    return <OfCampaign order={order} />;
  return order.latestTracking && <OfOrder order={order} />;
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
