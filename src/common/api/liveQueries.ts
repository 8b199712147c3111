import { hashKey, type QueryKey } from '@tanstack/react-query';
import { MINUTE } from '../../../domain/time/durations';
import { asRefusal, withTimeout } from './failures';
import { queryCache } from './queryCache';
import type { Source } from './source';

/** How long a listener outlives its last screen, so that going back reads nothing again. */
const LINGER_MS = MINUTE;

const listeners = new Map<string, { stop: () => void; idle?: ReturnType<typeof setTimeout> }>();

function stopListening(hash: string): void {
  const listener = listeners.get(hash);
  clearTimeout(listener?.idle);
  listener?.stop();
  listeners.delete(hash);
}

/** Resolves with the source's first data, and writes whatever follows into the cache. */
export function listenInto<T>(queryKey: QueryKey, source: Source<T>): Promise<T> {
  const hash = hashKey(queryKey);
  stopListening(hash);
  const first = new Promise<T>((resolve, reject) => {
    let answered = false;
    const stop = source(
      data => {
        answered = true;
        queryCache.setQueryData(queryKey, data);
        resolve(data);
      },
      error => {
        // Access can end while listening. Starting over drops the data and shows why.
        if (answered) void queryCache.resetQueries({ queryKey, exact: true });
        else reject(asRefusal(error));
      },
    );
    listeners.set(hash, { stop });
  });
  return withTimeout(first);
}

queryCache.getQueryCache().subscribe(({ type, query }) => {
  const listener = listeners.get(query.queryHash);
  if (!listener) return;
  if (type === 'removed') stopListening(query.queryHash);
  if (type === 'observerAdded') clearTimeout(listener.idle);
  if (type === 'observerRemoved' && query.getObserversCount() === 0) {
    listener.idle = setTimeout(() => {
      stopListening(query.queryHash);
      query.invalidate();
    }, LINGER_MS);
  }
});
