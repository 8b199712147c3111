import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { Instant } from '../../../domain/records';
import { MINUTE } from '../../../domain/time/durations';
import type { Source } from '../api/source';

/**
 * `updatedAt` is taken when a transaction starts, and Firestore lets one run for 270 seconds. So a
 * change can land this long after its stamp, behind changes with later stamps.
 */
const LATEST_LANDING_MS = 5 * MINUTE;

/** A tally is billed one read for each thousand rows. Their stamps must also sum below 2^53. */
const ROWS_PER_TALLY = 2_000;
const TALLY_EVERY_MS = MINUTE;

export interface Stamped {
  id: string;
  updatedAt: Instant;
}

export interface Span {
  after: Instant;
  upTo: Instant;
}

/** Stamps behind which a change may have landed unseen. */
interface Doubt extends Span {
  /** By this device's clock, when nothing more can land there. */
  closesAt: Instant;
}

/** A whole query as a device holds it. */
export interface Feed<T> {
  rows: T[];
  /** The latest stamp seen, which the next start asks for changes after. */
  newest: Instant;
  doubts: Doubt[];
}

export interface Changes<T> {
  changed: T[];
  /** Ids that no longer match the query. */
  gone: string[];
  /** The server's clock had reached this before it answered. */
  serverTime: Instant;
  /** A page is full. More follows, and nothing before it is listened to any longer. */
  pageEnded: boolean;
}

export interface FeedServer<T> {
  watchAfter: (stamp: Instant) => Source<Changes<T>>;
  /** The sum of the stamps in a span. */
  tally: (span: Span) => Promise<number>;
  read: (span: Span) => Promise<T[]>;
}

export const EMPTY_FEED: Feed<never> = { rows: [], newest: -1, doubts: [] };

const isClosed = ({ closesAt }: Doubt): boolean => Date.now() >= closesAt;

const isIn = ({ after, upTo }: Span, { updatedAt }: Stamped): boolean =>
  updatedAt > after && updatedAt <= upTo;

/**
 * Brings a feed up to date and keeps it so, reading only what changed. What may have landed late is
 * checked by a tally, a slice at a time, and read again only where the tally differs.
 */
export function followChanges<T extends Stamped>(
  server: FeedServer<T>,
  start: Feed<T>,
): Source<Feed<T>> {
  return (onData, onError, onProgress) => {
    const rows = new Map(start.rows.map(row => [row.id, row]));
    let { newest, doubts } = start;
    let listensAfter = newest;
    /** What will be in doubt once the listener stops. */
    let listened: Doubt[] = [];
    let whole = false;
    let settling = false;
    let stopped = false;
    let nextTally: ReturnType<typeof setTimeout> | undefined;

    const heldIn = (span: Span): T[] => [...rows.values()].filter(row => isIn(span, row));
    const publish = (): void => {
      if (stopped || !whole) return;
      onData({ rows: [...rows.values()], newest, doubts: [...listened, ...doubts] });
    };

    async function settle(doubt: Doubt): Promise<void> {
      const closed = isClosed(doubt);
      const stamps = heldIn(doubt).map(row => row.updatedAt);
      const beyond = stamps.sort((a, b) => b - a)[ROWS_PER_TALLY] ?? doubt.after;
      const slice = { after: Math.min(beyond, doubt.upTo - 1), upTo: doubt.upTo };

      const agrees = (await server.tally(slice)) === sumBy(heldIn(slice), row => row.updatedAt);
      if (!agrees) {
        const found = await server.read(slice);
        for (const { id } of heldIn(slice)) rows.delete(id);
        for (const row of found) {
          if (row.updatedAt > (rows.get(row.id)?.updatedAt ?? -1)) rows.set(row.id, row);
        }
      }
      if (closed) {
        const rest = slice.after > doubt.after ? [{ ...doubt, upTo: slice.after }] : [];
        doubts = doubts.flatMap(each => (each === doubt ? rest : each));
      }
      if (closed || !agrees) publish();
    }

    async function keepSettling(doubt: Doubt | undefined): Promise<void> {
      settling = true;
      // A doubt whose tally fails is still there for the next turn.
      if (doubt) await settle(doubt).catch(() => undefined);
      settling = !stopped && doubts.length > 0;
      if (!settling) return;
      nextTally = setTimeout(() => void keepSettling(doubts.find(isClosed)), TALLY_EVERY_MS);
    }

    function take({ changed, gone, serverTime, pageEnded }: Changes<T>): void {
      for (const id of gone) rows.delete(id);
      for (const row of changed) rows.set(row.id, row);
      const latest = maxBy(changed, row => row.updatedAt)?.updatedAt ?? newest;
      if (latest > newest) {
        newest = latest;
        const after = Math.max(listensAfter, Math.max(newest, serverTime) - LATEST_LANDING_MS);
        const closesAt = Date.now() + LATEST_LANDING_MS;
        listened = after < newest ? [{ after, upTo: newest, closesAt }] : [];
      }

      whole = !pageEnded;
      if (pageEnded) {
        [doubts, listened, listensAfter] = [[...listened, ...doubts], [], newest];
        return onProgress?.();
      }
      publish();
      if (!settling) void keepSettling(doubts[0]);
    }

    const stopWatching = server.watchAfter(start.newest)(take, onError);
    return () => {
      stopped = true;
      clearTimeout(nextTally);
      stopWatching();
    };
  };
}
