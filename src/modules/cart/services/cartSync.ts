import { doc, getDocFromServer, query, setDoc, where } from 'firebase/firestore';
import noop from 'lodash/noop';
import type { CartEntry } from '../../../../domain/cart/cartEntry';
import { orgCollection, watchList } from '../../../common/api/firestore';
import { confirmSynced, forgetLines, receiveServerCart, useCart } from '../../../stores/cartStore';

function dropEditOf(lineId: string): void {
  const { unsynced, notices, submitRequestId } = useCart.getState();
  const edit = unsynced[lineId];
  forgetLines([lineId]);
  if (!edit || edit.removed || submitRequestId) return;
  const notice = `${edit.itemName} was ordered or removed on another device, so it has left this cart.`;
  useCart.setState({ notices: [...notices, notice] });
}

/** Sends this device's edits and follows those of the user's other devices, line by line. */
export function syncCart(orgId: string, userId: string): () => void {
  const lines = orgCollection<CartEntry>(orgId, `users/${userId}/cart`);
  const sent = new WeakSet<CartEntry>();

  const send = async (entry: CartEntry): Promise<void> => {
    const ref = doc(lines, entry.id);
    try {
      await setDoc(ref, entry);
      confirmSynced(entry);
    } catch {
      // A line removed elsewhere stays removed. Any other refused edit waits for the next start.
      if ((await getDocFromServer(ref)).data()?.removed) dropEditOf(entry.id);
    }
  };
  const sendEdits = (): void => {
    for (const entry of Object.values(useCart.getState().unsynced)) {
      if (!sent.has(entry)) send(entry).catch(noop);
      sent.add(entry);
    }
  };

  sendEdits();
  const stopSending = useCart.subscribe(sendEdits);
  const stopWatching = watchList(query(lines, where('removed', '==', false)))(
    receiveServerCart,
    noop,
  );
  return () => {
    stopSending();
    stopWatching();
  };
}
