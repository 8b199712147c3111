import { useState, type ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import { retryDraftCall } from '../../../../domain/orders/contracts';
import type { PaymentMethod } from '../../../../domain/payments/paymentMethod';
import { useCall } from '../../../common/hooks/useCall';
import { announce, FormDialog } from '../../../common/ui';
import type { OrderDialogProps } from '../../orders/components/CancelOrderDialog';
import { useCardEntry } from '../hooks/useCardEntry';
import { useMethodInForce } from '../hooks/useOfferedMethods';
import { PaymentFields } from './PaymentFields';

interface Choice {
  method: PaymentMethod;
  costCentreId: string | null;
}

export function RetryDraftDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const card = useCardEntry();
  const [choice, setChoice] = useState<Choice>({ method: 'card', costCentreId: null });
  const [expectedTotal, setExpectedTotal] = useState(order.total);
  const paymentMethod = useMethodInForce(choice.method);
  const { send, pending, refusal, clearRefusal } = useCall(retryDraftCall, {
    onDone() {
      announce(`Order ${order.number} was placed`);
      onClose();
    },
    onRefused(refused) {
      card.noteRefusal(refused);
      if (typeof refused.data.total === 'number') setExpectedTotal(refused.data.total);
    },
  });

  const choose = (change: Partial<Choice>): void => {
    if (pending) return;
    setChoice({ ...choice, ...change });
    clearRefusal();
  };
  const submit = (): void => {
    const { costCentreId } = choice;
    const input = { orderId: order.id, paymentMethod, costCentreId, expectedTotal };
    if (paymentMethod === 'card') card.withToken(cardToken => send({ ...input, cardToken }));
    else send(input);
  };
  const costCentreError = refusal?.fields.costCentreId;
  const cardProblem = paymentMethod === 'card' ? card.problem : undefined;
  const problem = cardProblem ?? (costCentreError ? undefined : refusal?.message);

  return (
    <FormDialog
      title={`Pay for order ${order.number}`}
      form={{ submit, problem, pending: pending || card.pending, dirty: card.dirty }}
      submitLabel={`Submit · ${formatAmount(expectedTotal, order.currency)}`}
      onClose={onClose}
    >
      <PaymentFields
        card={card}
        method={{ value: paymentMethod, onChange: method => choose({ method }) }}
        costCentre={{
          value: choice.costCentreId,
          error: costCentreError,
          onChange: costCentreId => choose({ costCentreId }),
        }}
      />
    </FormDialog>
  );
}
