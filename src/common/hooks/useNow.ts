import { useSyncExternalStore } from 'react';
import type { Instant } from '../../../domain/records';
import { MINUTE } from '../../../domain/time/durations';

function everyMinute(notify: () => void): () => void {
  const timer = setInterval(notify, MINUTE);
  return () => clearInterval(timer);
}

const thisMinute = (): Instant => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The time to the minute. Store tablets stay open across midnight and month ends. */
export function useNow(): Instant {
  return useSyncExternalStore(everyMinute, thisMinute);
}
