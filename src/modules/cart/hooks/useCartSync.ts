import { useEffect, useRef } from 'react';
import { onReconnect } from '../../../common/api/connection';
import { finishCheckout, useCart } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { useOrderOfRequest } from '../../orders/hooks/useOrders';
import { adoptSavedEdits, keepCartCopy, readCartCopy } from '../services/cartCopy';
import { syncCart } from '../services/cartSync';

/**
 * Keeps the signed-in user's cart on the device and on the server. `showOrder` is given the order
 * of a submit that was still unanswered when the app last closed.
 */
export function useCartSync(showOrder: (orderId: string) => void): void {
  const { id, orgId, role } = useMembership().user;
  const unanswered = useRef<string | null>(null);

  // A change of role ends every listener, so it starts the sync again too.
  useEffect(() => {
    let stops: (() => void)[] | null = [];
    void readCartCopy().then(saved => {
      if (!stops) return;
      unanswered.current = saved.submitRequestId;
      stops.push(keepCartCopy(saved));
      useCart.setState(({ unsynced }) => ({
        ...saved,
        unsynced: { ...saved.unsynced, ...unsynced },
      }));
      stops.push(syncCart(orgId, id));
      stops.push(onReconnect(() => void adoptSavedEdits()));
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
    if (!placed) return;
    finishCheckout(placed);
    if (placed.requestId === unanswered.current) showOrder(placed.id);
  }, [placed, showOrder]);
}
