import { useState, type ReactElement } from 'react';
import { cancelOrderCall } from '../../../../domain/orders/contracts';
import type { Order } from '../../../../domain/orders/order';
import type { CardState } from '../../../../domain/payments/cardState';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, TextField, Txt } from '../../../common/ui';

export interface OrderDialogProps {
  order: Order;
  onClose: () => void;
}

const CARD_EFFECTS: Partial<Record<CardState, string>> = {
  held: 'The hold on the card is released.',
  paid: 'What was paid is refunded.',
};

function wordsFor({
  status,
  cardState,
}: Order): Record<'verb' | 'noun' | 'done' | 'effect', string> {
  if (status === 'draft') {
    return { verb: 'Discard', noun: 'draft', done: 'discarded', effect: 'Nothing is charged.' };
  }
  const card = (cardState && CARD_EFFECTS[cardState]) ?? '';
  const effect = `Any stock and budget that it holds are given back. ${card}`.trim();
  return { verb: 'Cancel', noun: 'order', done: 'cancelled', effect };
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
