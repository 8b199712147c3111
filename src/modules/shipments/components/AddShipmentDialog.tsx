import type { ReactElement } from 'react';
import { locationLabel } from '../../../../domain/locations/location';
import type { Destination } from '../../../../domain/orders/order';
import { addShipmentCall } from '../../../../domain/shipments/contracts';
import { leftToShip, unitsOf } from '../../../../domain/shipments/shipment';
import { formatCount } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  Dialog,
  FormDialog,
  Loaded,
  NumberField,
  Panel,
  Row,
  TextField,
  Txt,
} from '../../../common/ui';
import type { OrderDialogProps } from '../../orders/components/CancelOrderDialog';
import { useDestination } from '../hooks/useShipments';

const TITLE = 'Add shipment';

function ShipmentForm({
  order,
  destination,
  onClose,
}: OrderDialogProps & { destination: Destination }): ReactElement {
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
      onClose();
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
      <Row wrap align="flex-start">
        <TextField label="Carrier" grow {...form.bind('carrier')} />
        <TextField
          label="Tracking number"
          grow
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bind('trackingNumber')}
        />
      </Row>
      <Txt kind="heading">In this shipment</Txt>
      {order.lines
        .filter(line => unitsOf(left, line.id) > 0)
        .map(line => (
          <NumberField
            key={line.id}
            label={line.itemName}
            aside={`${formatCount(unitsOf(left, line.id))} left to ship`}
            {...form.bind(`quantities.${line.id}`)}
          />
        ))}
    </FormDialog>
  );
}

export function AddShipmentDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const destination = useDestination(order, order.locationId);
  if (destination.data) {
    return <ShipmentForm order={order} destination={destination.data} onClose={onClose} />;
  }
  return (
    <Dialog title={TITLE} onClose={onClose}>
      <Loaded from={destination} skeleton={{ rows: 4, height: 72 }}>
        {() => null}
      </Loaded>
    </Dialog>
  );
}
