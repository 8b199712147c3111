import { useState, type ReactElement } from 'react';
import { cancelOrderCall } from '../../../../domain/orders/contracts';
import type { Order } from '../../../../domain/orders/order';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, TextField, Txt } from '../../../common/ui';

export interface OrderDialogProps {
  order: Order;
  onClose: () => void;
}

function effectOf({ status, cardState }: Order): string {
  if (status === 'draft') return 'Nothing is charged.';
  if (status === 'pendingApproval') {
    return `It is withdrawn from approval${cardState === 'held' ? ', and the hold on the card is released' : ''}.`;
  }
  const money =
    cardState === 'paid'
      ? 'What was paid is refunded'
      : 'Its invoice is voided, or refunded if paid';
  return `Its stock and budget are given back. ${money}.`;
}

function wordsFor(order: Order): Record<'verb' | 'noun' | 'done' | 'effect', string> {
  const effect = effectOf(order);
  return order.status === 'draft'
    ? { verb: 'Discard', noun: 'draft', done: 'discarded', effect }
    : { verb: 'Cancel', noun: 'order', done: 'cancelled', effect };
}

export function CancelOrderDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const [{ verb, noun, done, effect }] = useState(() => wordsFor(order));
  const form = useCallForm(cancelOrderCall, { orderId: order.id, reason: '' }, () => {
    announce(`Order ${order.number} was ${done}`);
    onClose();
  });
  return (
    <FormDialog
      title={`${verb} ${noun} ${order.number}?`}
      form={form}
      submitLabel={`${verb} ${noun}`}
      closeLabel={`Keep ${noun}`}
      destructive
      onClose={onClose}
    >
      <Txt>{effect} This cannot be undone.</Txt>
      <TextField label="Reason" aside="Optional" multiline {...form.bind('reason')} />
    </FormDialog>
  );
}
