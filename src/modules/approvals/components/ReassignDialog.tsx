import type { ReactElement } from 'react';
import { holderName } from '../../../../domain/approvals/holder';
import { reassignStepCall } from '../../../../domain/approvals/overdue';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, Txt } from '../../../common/ui';
import type { OrderDialogProps } from '../../orders/components/CancelOrderDialog';
import { DeciderPicker } from './DeciderPicker';

export function ReassignDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const form = useCallForm(
    reassignStepCall,
    { orderId: order.id, step: order.approvalStep, approverId: '' },
    () => {
      announce(`Order ${order.number} was reassigned`);
      onClose();
    },
  );
  return (
    <FormDialog
      title={`Reassign order ${order.number}`}
      form={form}
      submitLabel="Reassign"
      onClose={onClose}
    >
      <Txt ink="quiet">
        Step {order.approvalStep + 1} of {order.approvalChain.length} is with {holderName(order)}.
        Whoever you choose is emailed, and decides it instead.
      </Txt>
      <DeciderPicker label="New approver" {...form.bind('approverId')} />
    </FormDialog>
  );
}
