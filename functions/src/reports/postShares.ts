import type { CollectionReference, DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Destination, Order } from '../../../domain/orders/order';
import { spendOf } from '../../../domain/orders/spend';
import type { Amount } from '../../../domain/money/amounts';
import { isCounted, shareOf, type OrderShare } from '../../../domain/reports/orderShare';
import { monthOfDay } from '../../../domain/reports/range';
import {
  latestNames,
  NAMES_BOOK,
  rowsIn,
  Tally,
  type TotalRow,
} from '../../../domain/reports/totals';
import type { Day } from '../../../domain/time/calendar';
import type { OrgStore } from '../common/orgStore';
import { amendBook, openBooks } from './books';
import { writeIfUnchanged } from './optimistic';

/** What the books hold of one order, written in the same commit as they are. */
export interface PostedShare {
  day: Day;
  /** Null once the order no longer counts. */
  spent: Amount | null;
  rowsJson: string;
}

export interface Standing {
  order: Order;
  posted: DocumentSnapshot<PostedShare>;
}

export function sharesOf(org: OrgStore): CollectionReference<PostedShare> {
  return org.collection('reportShares');
}

/** Each order that exists, beside what was last posted for it. */
export async function readStandings(org: OrgStore, orderIds: string[]): Promise<Standing[]> {
  const refs = orderIds.flatMap(id => [org.orders.doc(id), sharesOf(org).doc(id)]);
  const docs = await org.ref.firestore.getAll(...refs);
  return orderIds.flatMap((_, index) => {
    const order = docs[2 * index]?.data() as Order | undefined;
    return order ? [{ order, posted: docs[2 * index + 1] as Standing['posted'] }] : [];
  });
}

function spentBy(order: Order): PostedShare['spent'] {
  return isCounted(order) ? spendOf(order).spent : null;
}

export function isBehind({ order, posted }: Standing): boolean {
  return (posted.data()?.spent ?? null) !== spentBy(order);
}

function addUp(kept: TotalRow[], added: TotalRow[]): TotalRow[] {
  return new Tally().add(kept).add(added).rows();
}

export async function addToBooks(
  batch: WriteBatch,
  org: OrgStore,
  changes: (OrderShare & { day: Day })[],
): Promise<void> {
  const tallies = new Map<string, Tally>();
  for (const { day, totals } of changes.filter(change => change.totals.length > 0)) {
    for (const book of [day, monthOfDay(day)]) {
      tallies.set(book, (tallies.get(book) ?? new Tally()).add(totals));
    }
  }
  const names = changes.flatMap(change => change.names);
  const books = await openBooks(org, [NAMES_BOOK, ...tallies.keys()]);
  await Promise.all(
    books.map(book => {
      const totals = tallies.get(book.name)?.rows();
      return totals
        ? amendBook(batch, book, totals, addUp)
        : amendBook(batch, book, names, latestNames);
    }),
  );
}

/** Posts the difference between what each order adds now and what the books hold of it. */
export function postShares(
  batch: WriteBatch,
  org: OrgStore,
  standings: (Standing & { destinations: Destination[] })[],
): Promise<void> {
  const changes = standings.map(({ order, destinations, posted }) => {
    const { day } = order;
    const { totals, names } = shareOf(order, destinations);
    const difference = new Tally().add(totals).add(rowsIn(posted.data()), -1).rows();
    if (difference.length > 0 || isBehind({ order, posted })) {
      const rowsJson = JSON.stringify(totals);
      writeIfUnchanged(batch, posted, { day, spent: spentBy(order), rowsJson });
    }
    return { day, totals: difference, names };
  });
  return addToBooks(batch, org, changes);
}
