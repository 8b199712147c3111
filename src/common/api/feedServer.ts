import {
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  sum,
  where,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import noop from 'lodash/noop';
import { appServices } from '../../services/appServices';
import type { FeedServer, Span, Stamped } from '../offline/changeFeed';
import { isConfirmed, WITH_METADATA } from './firestore';

/** A long read goes in pages, so that a dropped connection repeats only one of them. */
const PAGE_SIZE = 1_000;

/** Answers a change feed from a query of records that carry `updatedAt`. */
export function feedServer<T extends Stamped>(records: Query<T>): FeedServer<T> {
  const within = ({ after, upTo }: Span): Query<T> =>
    query(records, where('updatedAt', '>', after), where('updatedAt', '<=', upTo));

  return {
    tally: async span =>
      (await getAggregateFromServer(within(span), { stamps: sum('updatedAt') })).data().stamps,

    read: async span => (await getDocsFromServer(within(span))).docs.map(each => each.data()),

    watchAfter: stamp => (onData, onError) => {
      // The token's time of issue is the only reading of the server's clock that a client has.
      let serverTime = 0;
      appServices()
        .firebase.auth.currentUser?.getIdTokenResult()
        .then(({ claims }) => (serverTime = Number(claims.iat) * 1_000), noop);

      const firstPage = query(
        records,
        where('updatedAt', '>', stamp),
        orderBy('updatedAt'),
        limit(PAGE_SIZE),
      );
      const unconfirmed = new Map<string, T | null>();
      const take = (snapshot: QuerySnapshot<T>): void => {
        for (const { type, doc } of snapshot.docChanges()) {
          unconfirmed.set(doc.id, type === 'removed' ? null : doc.data());
        }
        if (!isConfirmed(snapshot)) return;
        const changed = [...unconfirmed.values()].filter(row => row !== null);
        const gone = [...unconfirmed.keys()].filter(id => unconfirmed.get(id) === null);
        unconfirmed.clear();

        const pageEnded = snapshot.size === PAGE_SIZE;
        if (pageEnded) {
          stop();
          stop = listenTo(query(firstPage, startAfter(snapshot.docs.at(-1))));
        }
        onData({ changed, gone, serverTime, pageEnded });
      };
      const listenTo = (page: Query<T>): (() => void) =>
        onSnapshot(page, WITH_METADATA, take, onError);

      let stop = listenTo(firstPage);
      return () => stop();
    },
  };
}
