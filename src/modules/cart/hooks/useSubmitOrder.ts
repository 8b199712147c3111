import { useEffect, useRef, useState } from 'react';
import { invalidField, type Refusal } from '../../../../domain/calls/refusal';
import { selectionSchema } from '../../../../domain/cart/cartEntry';
import { quoteRefusal, type Quote } from '../../../../domain/cart/quote';
import { submitOrderCall } from '../../../../domain/orders/contracts';
import { costCentreNeeded } from '../../../../domain/payments/paymentChoice';
import { useCall, type Intent } from '../../../common/hooks/useCall';
import { useScreens } from '../../../common/hooks/useScreens';
import { announce } from '../../../common/ui';
import { newId } from '../../../common/utils/newId';
import { finishCheckout, useCart, type Checkout } from '../../../stores/cartStore';
import { useCardEntry, type CardEntry } from '../../payments/hooks/useCardEntry';
import { proofsShown, refreshProofs } from '../../personalisation/services/proofsShown';

/** Kept with the cart, so that a retry after a restart is still the same request. */
const submitIntent: Intent = {
  requestId() {
    const submitRequestId = useCart.getState().submitRequestId ?? newId();
    useCart.setState({ submitRequestId });
    return submitRequestId;
  },
  retire: () => useCart.setState({ submitRequestId: null }),
};

export interface Submission {
  submit: (quote: Quote, checkout: Checkout) => void;
  pending: boolean;
  refusal: Refusal | null;
  card: CardEntry;
}

export function useSubmitOrder(): Submission {
  const screens = useScreens();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const card = useCardEntry();
  const [sentLines, setSentLines] = useState<{ id: string }[]>([]);
  const cartIsOpen = useRef(true);
  useEffect(() => {
    cartIsOpen.current = true;
    return () => {
      cartIsOpen.current = false;
    };
  }, []);

  const { send, pending } = useCall(submitOrderCall, {
    intent: submitIntent,
    onDone: ({ orderId, ...order }, { lines }) => finishCheckout({ ...order, id: orderId, lines }),
    onRefused(refused) {
      card.noteRefusal(refused);
      if (refused.code === 'stale') refreshProofs();
      if (!cartIsOpen.current) {
        announce(
          refused.retryable ? refused.message : `Your order was not placed. ${refused.message}`,
        );
      }
      // A card that is turned down leaves the cart's lines in a draft.
      const { orderId: id, number } = refused.data;
      if (typeof id !== 'string') return setRefusal(refused);
      finishCheckout({ id, number: String(number), status: 'draft', lines: sentLines });
    },
  });

  useEffect(
    () =>
      useCart.subscribe((cart, before) => {
        const orderId = cart.placedOrderId;
        if (orderId && orderId !== before.placedOrderId) screens.open('Orders', { orderId });
        const edited = Object.values(cart.unsynced).some(
          entry => before.unsynced[entry.id] !== entry,
        );
        if (edited || cart.checkout !== before.checkout) setRefusal(null);
      }),
    [screens],
  );

  const submit = (quote: Quote, { locationId, ...checkout }: Checkout): void => {
    if (locationId === null) return setRefusal(invalidField('locationId', 'Choose a location'));
    const uncharged = checkout.paymentMethod === 'costCentre' && !checkout.costCentreId;
    const problem = uncharged ? costCentreNeeded() : quoteRefusal(quote);
    setRefusal(problem);
    if (problem) return;

    const lines = quote.lines.map(line => ({ ...selectionSchema.parse(line), id: line.id }));
    const input = {
      ...checkout,
      locationId,
      lines,
      expectedTotal: quote.total,
      proofsSeen: proofsShown(quote),
    };
    setSentLines(lines);
    if (checkout.paymentMethod === 'card')
      card.withToken(cardToken => send({ ...input, cardToken }));
    else send(input);
  };
  return { submit, pending: pending || card.pending, refusal, card };
}
