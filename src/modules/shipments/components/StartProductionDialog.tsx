import type { ReactElement } from 'react';
import { startProductionCall } from '../../../../domain/shipments/contracts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, Txt } from '../../../common/ui';
import type { OrderDialogProps } from '../../orders/components/CancelOrderDialog';

export function StartProductionDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const form = useCallForm(startProductionCall, { orderId: order.id }, () => {
    announce(`Order ${order.number} is in production`);
    onClose();
  });
  return (
    <FormDialog
      title="Start production?"
      form={form}
      submitLabel="Start production"
      closeLabel="Not yet"
      onClose={onClose}
    >
      <Txt>Order {order.number} can no longer be cancelled after this.</Txt>
    </FormDialog>
  );
}
