import type { ReactElement } from 'react';
import { decideApprovalCall, type ApprovalAction } from '../../../../domain/approvals/contracts';
import { changedLines, withQuantities } from '../../../../domain/approvals/lowering';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised } from '../../../../domain/orders/orderLine';
import { dotted, formatCount } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { Column, FormDialog, NumberField, TextField, Txt } from '../../../common/ui';
import { OrderLineWording } from '../../personalisation/components/OrderLineProof';

interface Props {
  order: Order;
  decision: ApprovalAction['decision'];
  onDone: () => void;
  onClose: () => void;
}

/** A decision with a comment. An approval can also lower quantities. */
export function DecisionDialog({ order, decision, onDone, onClose }: Props): ReactElement {
  const rejecting = decision === 'reject';
  const lines = rejecting || order.campaign ? [] : order.lines;
  const ordered = Object.fromEntries(lines.map(line => [line.id, line.qty]));
  const form = useCallForm(
    decideApprovalCall,
    { orderId: order.id, step: order.approvalStep, decision, comment: '', quantities: ordered },
    onDone,
  );
  const quantities = form.values.quantities ?? ordered;
  const changed = changedLines(order, quantities);
  const priceable = changed.every(({ line, qty }) => qty < line.qty);
  const total = priceable && formatAmount(withQuantities(order, quantities).total, order.currency);

  return (
    <FormDialog
      title={`${rejecting ? 'Reject' : 'Approve'} order ${order.number}`}
      form={form}
      submitLabel={rejecting ? 'Reject order' : dotted('Approve', total)}
      destructive={rejecting}
      onClose={onClose}
    >
      {lines.length > 0 && (
        <Txt ink="quiet">You can lower any quantity, or enter 0 to leave a line out.</Txt>
      )}
      {lines.map(line => {
        const { value = line.qty, ...field } = form.bind(`quantities.${line.id}`);
        return (
          <Column key={line.id} gap="xs">
            <NumberField
              label={line.itemName}
              aside={`${formatCount(line.qty)} ordered`}
              value={value}
              {...field}
            />
            {isPersonalised(line) && <OrderLineWording order={order} line={line} />}
          </Column>
        );
      })}
      <TextField
        label="Comment"
        aside={rejecting || changed.length > 0 ? undefined : 'Optional'}
        hint={`${order.userName} will see this.`}
        multiline
        autoFocus={rejecting}
        {...form.bind('comment')}
      />
    </FormDialog>
  );
}
