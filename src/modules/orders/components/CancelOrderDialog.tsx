import type { ReactElement } from 'react';
import { cancelOrderCall } from '../../../../domain/orders/contracts';
import type { Order } from '../../../../domain/orders/order';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, TextField, Txt } from '../../../common/ui';

export interface OrderDialogProps {
  order: Order;
  onClose: () => void;
}

export function CancelOrderDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const form = useCallForm(cancelOrderCall, { orderId: order.id, reason: '' }, () => {
    announce(`Order ${order.number} was cancelled`);
    onClose();
  });
  return (
    <FormDialog
      title={`Cancel order ${order.number}?`}
      form={form}
      submitLabel="Cancel order"
      closeLabel="Keep order"
      destructive
      onClose={onClose}
    >
      <Txt>Any stock and budget that it holds are given back. This cannot be undone.</Txt>
      <TextField label="Reason" aside="Optional" multiline {...form.bind('reason')} />
    </FormDialog>
  );
}
