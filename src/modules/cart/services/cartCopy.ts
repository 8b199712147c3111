import { currentCopy } from '../../../common/offline/currentCopy';
import { cartStateSchema, useCart, type CartState } from '../../../stores/cartStore';

const NAME = 'cart';

/** A missing or damaged copy is an empty cart, which the server's then fills. */
export async function readCartCopy(): Promise<CartState> {
  const saved: unknown = JSON.parse((await currentCopy()?.read(NAME)) ?? '{}');
  const cart = cartStateSchema.safeParse(saved).data ?? useCart.getInitialState();
  // That order has been shown already, and an open cart would take it for a new one.
  return { ...cart, placedOrderId: null };
}

export function keepCartCopy(): () => void {
  const copy = currentCopy();
  return useCart.subscribe(cart => copy?.write(NAME, () => JSON.stringify(cart)));
}
