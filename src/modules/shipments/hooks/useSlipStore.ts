import { createContext, use } from 'react';

export const SlipStoreContext = createContext<string | null>(null);

/** The location whose packing slip the order was opened by, if it was. */
export function useSlipStore(): string | null {
  return use(SlipStoreContext);
}
