import { getCountFromServer, limit, orderBy, query, type Query } from 'firebase/firestore';
import throttle from 'lodash/throttle';
import type { Instant } from '../../../domain/records';
import { watchList } from './firestore';
import type { Source } from './source';

const RECOUNT_MS = 1_000;

/** A count cannot be listened to, so each query is counted again when any of `among` changes. */
export function watchCounts<T extends { updatedAt: Instant }>(
  among: Query<T>,
  counted: Query<T>[],
): Source<number[]> {
  const latestChange = watchList(query(among, orderBy('updatedAt', 'desc'), limit(1)));
  const count = async (each: Query<T>): Promise<number> =>
    (await getCountFromServer(each)).data().count;
  return (onData, onError) => {
    let latest = 0;
    const recount = throttle(() => {
      const turn = ++latest;
      Promise.all(counted.map(count)).then(
        counts => turn === latest && onData(counts),
        error => turn === latest && onError(error),
      );
    }, RECOUNT_MS);
    const stop = latestChange(recount, onError);
    return () => {
      latest++;
      recount.cancel();
      stop();
    };
  };
}
