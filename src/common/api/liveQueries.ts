import { hashKey, type QueryKey } from '@tanstack/react-query';
import { MINUTE } from '../../../domain/time/durations';
import { forgetKept, keep, readKept } from '../offline/queryCopy';
import { asRefusal, TIMEOUT_MS, unreachable } from './failures';
import { queryCache } from './queryCache';
import type { Source } from './source';

/** How long a listener outlives its last screen, so that going back reads nothing again. */
const LINGER_MS = MINUTE;

const listeners = new Map<string, { stop: () => void; idle?: ReturnType<typeof setTimeout> }>();
const restoring = new Map<string, Promise<unknown>>();

function stopListening(hash: string): void {
  const listener = listeners.get(hash);
  clearTimeout(listener?.idle);
  listener?.stop();
  listeners.delete(hash);
}

async function restore(queryKey: QueryKey): Promise<void> {
  const kept = await readKept(queryKey);
  const state = queryCache.getQueryState(queryKey);
  // The server may have answered, or refused, while the device was being read.
  if (state && state.data === undefined && state.error?.code !== 'noAccess') {
    queryCache.setQueryData(queryKey, kept);
  }
}

/** What the server last said to a query: from memory, or else from the device's copy. */
export async function lastKnown<T>(queryKey: QueryKey): Promise<T | undefined> {
  if (queryCache.getQueryData(queryKey) === undefined) {
    const hash = hashKey(queryKey);
    const reading = restoring.get(hash) ?? restore(queryKey).finally(() => restoring.delete(hash));
    restoring.set(hash, reading);
    await reading;
  }
  return queryCache.getQueryData<T>(queryKey);
}

function forget(queryKey: QueryKey): void {
  void forgetKept(queryKey);
  queryCache.getQueryCache().get(hashKey(queryKey))?.setState({ data: undefined });
}

/**
 * Shows the device's copy at once, resolves with the source's first data, and writes whatever
 * follows into both the cache and the copy.
 */
export function listenInto<T>(queryKey: QueryKey, source: Source<T>): Promise<T> {
  const hash = hashKey(queryKey);
  stopListening(hash);
  void lastKnown(queryKey);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const first = new Promise<T>((resolve, reject) => {
    let answered = false;
    const restartTimeout = (): void => {
      clearTimeout(timeout);
      timeout = setTimeout(() => reject(unreachable()), TIMEOUT_MS);
    };
    restartTimeout();
    const stop = source(
      data => {
        answered = true;
        queryCache.setQueryData(queryKey, data);
        keep(queryKey, data);
        resolve(data);
      },
      error => {
        // Access can end while listening. Starting over shows whether it has.
        if (answered) return void queryCache.invalidateQueries({ queryKey, exact: true });
        const refusal = asRefusal(error);
        if (refusal.code === 'noAccess') forget(queryKey);
        reject(refusal);
      },
      restartTimeout,
    );
    listeners.set(hash, { stop });
  });
  return first.finally(() => clearTimeout(timeout));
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
