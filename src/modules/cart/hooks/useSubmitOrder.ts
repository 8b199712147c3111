import { useEffect, useState } from 'react';
import { invalidField, type Refusal } from '../../../../domain/calls/refusal';
import { selectionSchema } from '../../../../domain/cart/cartEntry';
import { quoteRefusal, type Quote } from '../../../../domain/cart/quote';
import { submitOrderCall } from '../../../../domain/orders/contracts';
import { useCall, type Intent } from '../../../common/hooks/useCall';
import { useScreens } from '../../../common/hooks/useScreens';
import { newId } from '../../../common/utils/newId';
import { finishCheckout, useCart, type Checkout } from '../../../stores/cartStore';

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
}

export function useSubmitOrder(): Submission {
  const screens = useScreens();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const { send, pending } = useCall(submitOrderCall, {
    intent: submitIntent,
    onRefused: setRefusal,
    onDone: ({ orderId, number }, { lines }) => finishCheckout({ id: orderId, number, lines }),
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
    const problem = quoteRefusal(quote);
    setRefusal(problem);
    if (problem) return;
    send({
      ...checkout,
      locationId,
      paymentMethod: 'budget',
      lines: quote.lines.map(line => ({ ...selectionSchema.parse(line), id: line.id })),
      expectedTotal: quote.total,
    });
  };
  return { submit, pending, refusal };
}
