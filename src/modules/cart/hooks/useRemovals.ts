import { useState } from 'react';
import type { CartEntry } from '../../../../domain/cart/cartEntry';
import { newId } from '../../../common/utils/newId';
import { putInCart } from '../../../stores/cartStore';

interface Removals {
  remove: (entry: CartEntry) => void;
  /** Brings back the line that was removed last. Null when there is none. */
  undo: (() => void) | null;
}

export function useRemovals(): Removals {
  const [[last, ...earlier], setRemoved] = useState<CartEntry[]>([]);
  const restore = (entry: CartEntry): void => {
    // A line's removal mark cannot be unset, so it comes back as a new line.
    putInCart({ ...entry, id: newId() });
    setRemoved(earlier);
  };
  return {
    remove(entry) {
      putInCart({ ...entry, removed: true });
      setRemoved(removed => [entry, ...removed]);
    },
    undo: last ? () => restore(last) : null,
  };
}
