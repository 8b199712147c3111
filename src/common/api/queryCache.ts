import { QueryClient } from '@tanstack/react-query';
import type { Refusal } from '../../../domain/calls/refusal';
import { MINUTE } from '../../../domain/time/durations';
import { onReconnect } from './connection';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}

export const queryCache = new QueryClient({
  defaultOptions: {
    // Listeners keep data fresh, and a failure is shown with Retry rather than repeated unseen.
    queries: { staleTime: Infinity, gcTime: 30 * MINUTE, retry: false, networkMode: 'always' },
    // A write is never held back to be sent later.
    mutations: { networkMode: 'always' },
  },
});

onReconnect(
  () => void queryCache.invalidateQueries({ predicate: ({ state }) => state.status === 'error' }),
);
