import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { locationLabel } from '../../../../domain/locations/location';
import type { Destination } from '../../../../domain/orders/order';
import { addShipmentCall } from '../../../../domain/shipments/contracts';
import { leftToShip, lineLabel, linesWith } from '../../../../domain/shipments/shipment';
import { formatCount } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  Dialog,
  FormDialog,
  Loaded,
  Notice,
  NumberField,
  Panel,
  Txt,
} from '../../../common/ui';
import type { OrderDialogProps } from '../../orders/components/CancelOrderDialog';
import { useDestination } from '../hooks/useShipments';
import { useSlipStore } from '../hooks/useSlipStore';
import { StoreChooser } from './StoreChooser';
import { TrackingFields } from './TrackingFields';

const TITLE = 'Add shipment';

interface Props extends OrderDialogProps {
  onShipped: () => void;
}

function ShipmentForm({
  order,
  destination,
  onShipped,
  onClose,
}: Props & { destination: Destination }): ReactElement {
  const left = leftToShip(destination);
  const form = useCallForm(
    addShipmentCall,
    {
      orderId: order.id,
      locationId: destination.id,
      carrier: order.latestTracking?.carrier ?? '',
      trackingNumber: '',
      quantities: left,
    },
    () => {
      announce(`Shipment added to order ${order.number}`);
      onShipped();
    },
  );
  return (
    <FormDialog title={TITLE} form={form} submitLabel={TITLE} onClose={onClose}>
      <Panel inset gap="none">
        <Txt kind="strong">{locationLabel(destination.address)}</Txt>
        <Txt ink="quiet" selectable>
          {destination.address.addressLines.join('\n')}
        </Txt>
      </Panel>
      <TrackingFields carrier={form.bind('carrier')} trackingNumber={form.bind('trackingNumber')} />
      <Txt kind="heading">In this shipment</Txt>
      {isEmpty(left) && <Notice mood="info" message="Nothing is left to ship here." />}
      {linesWith(order, left).map(line => (
        <NumberField
          key={line.id}
          label={lineLabel(order, line)}
          aside={`${formatCount(line.qty)} left to ship`}
          {...form.bind(`quantities.${line.id}`)}
        />
      ))}
    </FormDialog>
  );
}

function ShipTo({ locationId, ...props }: Props & { locationId: string }): ReactElement {
  const destination = useDestination(props.order, locationId);
  if (destination.data) return <ShipmentForm {...props} destination={destination.data} />;
  return (
    <Dialog title={TITLE} onClose={props.onClose}>
      <Loaded from={destination} skeleton={{ rows: 4, height: 72 }}>
        {() => null}
      </Loaded>
    </Dialog>
  );
}

/** For a campaign it first asks which store, unless a slip has said. */
export function AddShipmentDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const known = useSlipStore() ?? order.locationId;
  const [chosen, setChosen] = useState<string | null>(null);
  if (known)
    return <ShipTo order={order} locationId={known} onShipped={onClose} onClose={onClose} />;
  return (
    <Dialog title="Ship to which store?" holdsList onClose={onClose}>
      <StoreChooser order={order} onChoose={setChosen} />
      {chosen !== null && (
        <ShipTo
          order={order}
          locationId={chosen}
          onShipped={onClose}
          onClose={() => setChosen(null)}
        />
      )}
    </Dialog>
  );
}
