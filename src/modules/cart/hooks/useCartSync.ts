import { useEffect } from 'react';
import { finishCheckout, useCart } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { useOrderOfRequest } from '../../orders/hooks/useOrders';
import { keepCartCopy, readCartCopy } from '../services/cartCopy';
import { syncCart } from '../services/cartSync';

/** Keeps the signed-in user's cart on the device and on the server. */
export function useCartSync(): void {
  const { id, orgId, role } = useMembership().user;

  // A change of role ends every listener, so it starts the sync again too.
  useEffect(() => {
    let stops: (() => void)[] | null = [];
    void readCartCopy(id).then(saved => {
      if (!stops) return;
      useCart.setState(saved);
      stops = [keepCartCopy(id), syncCart(orgId, id)];
    });
    return () => {
      stops?.forEach(stop => stop());
      stops = null;
      useCart.setState(useCart.getInitialState());
    };
  }, [id, orgId, role]);

  // Finds the order of a submit whose reply never came, even after a restart.
  const placed = useOrderOfRequest(useCart(cart => cart.submitRequestId));
  useEffect(() => {
    if (placed) finishCheckout(placed);
  }, [placed]);
}
