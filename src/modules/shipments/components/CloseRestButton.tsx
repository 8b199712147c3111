import { useState, type ReactElement } from 'react';
import type { Destination, Order } from '../../../../domain/orders/order';
import { canMove } from '../../../../domain/orders/status';
import { closeRestCall } from '../../../../domain/shipments/contracts';
import { describeContents, leftToShip } from '../../../../domain/shipments/shipment';
import { countOf } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, Button, FormDialog, Panel, TextField, Txt } from '../../../common/ui';

interface Props {
  order: Order;
  /** Null for every store of a campaign. */
  destination: Destination | null;
}

function CloseRestDialog({
  order,
  destination,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const form = useCallForm(
    closeRestCall,
    { orderId: order.id, locationId: destination?.id ?? null, reason: '' },
    () => {
      announce(
        destination ? 'The rest is closed and credited' : 'The rest is being closed and credited',
      );
      onClose();
    },
  );
  return (
    <FormDialog
      title="Close the rest?"
      form={form}
      submitLabel="Close and credit"
      closeLabel="Keep it open"
      destructive
      onClose={onClose}
    >
      <Panel inset gap="none">
        <Txt kind="small">Will never ship{destination && ` to ${destination.address.name}`}</Txt>
        <Txt kind="strong">
          {destination
            ? describeContents(order, leftToShip(destination))
            : `All that is still owed to ${countOf(order.openDestinations, 'store')}`}
        </Txt>
      </Panel>
      <Txt>
        Its stock is released, and its value is credited to {order.departmentName}. This cannot be
        undone.
      </Txt>
      <TextField label="Reason" hint="The orderer sees this." multiline {...form.bind('reason')} />
    </FormDialog>
  );
}

export function CloseRestButton(props: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (!canMove(props.order, 'closeRest') || props.order.openDestinations === 0) return null;
  return (
    <>
      <Button
        label={props.destination ? 'Close the rest' : 'Close all the rest'}
        look="outline"
        small
        online
        onPress={() => setOpen(true)}
      />
      {open && <CloseRestDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
