import { useElapsed } from './useElapsed';

const DOUBLE_TAP_MS = 500;

/** False at first, while a tap may be the second half of a double tap on what was here before. */
export function useTakesTaps(): boolean {
  return useElapsed(DOUBLE_TAP_MS);
}
