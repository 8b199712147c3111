import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that stays the same function, so that a memoised child is not redrawn for it. */
export function useSteadyCallback<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
