import noop from 'lodash/noop';
import { appServices } from '../../../services/appServices';
import { cartStateSchema, useCart, type CartState } from '../../../stores/cartStore';

const copyKey = (userId: string): string => `cart/${userId}`;

/** A missing or damaged copy is an empty cart, which the server's then fills. */
export async function readCartCopy(userId: string): Promise<CartState> {
  try {
    const saved = await appServices().storage.getItem(copyKey(userId));
    return cartStateSchema.parse(JSON.parse(saved ?? '{}'));
  } catch {
    return useCart.getInitialState();
  }
}

export function keepCartCopy(userId: string): () => void {
  return useCart.subscribe(cart => {
    appServices().storage.setItem(copyKey(userId), JSON.stringify(cart)).catch(noop);
  });
}
