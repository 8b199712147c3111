import { FieldPath, type Query } from 'firebase-admin/firestore';
import union from 'lodash/union';
import { monthOfDay } from '../../../domain/reports/range';
import { NAMES_BOOK, rowsIn, Tally } from '../../../domain/reports/totals';
import type { OrgStore } from '../common/orgStore';
import { openBooks, pagesOf, rewriteBook } from './books';
import { countOrders } from './countOrders';
import { commitWithoutLocks } from './optimistic';
import { sharesOf } from './postShares';

const ORDERS_PER_READ = 100;

/** One read for each value, however many documents have it. */
async function valuesOf(records: Query, field: string): Promise<string[]> {
  const values: string[] = [];
  for (;;) {
    const later = records.where(field, '>', values.at(-1) ?? '');
    const [next] = (await later.orderBy(field).select(field).limit(1).get()).docs;
    if (!next) return values;
    values.push(next.get(field) as string);
  }
}

function rewriteAsSum(
  org: OrgStore,
  name: string,
  parts: Query<{ rowsJson: string }>,
): Promise<void> {
  return commitWithoutLocks(org, async batch => {
    // Opened before its parts are read, so that an order posted in between fails the commit.
    for (const book of await openBooks(org, [name])) {
      const tally = new Tally();
      for (const part of (await parts.get()).docs) tally.add(rowsIn(part.data()));
      await rewriteBook(batch, book, tally.rows());
    }
  });
}

/** Makes each day the sum of its posted shares, and each month the sum of its days. */
async function rewriteBooks(org: OrgStore): Promise<void> {
  const [pages, shares] = [pagesOf(org), sharesOf(org)];
  const [stored, posted] = await Promise.all([valuesOf(pages, 'book'), valuesOf(shares, 'day')]);
  const books = union(stored, posted).filter(book => book !== NAMES_BOOK);
  const months = new Set(books.map(monthOfDay));
  for (const day of books.filter(book => !months.has(book))) {
    await rewriteAsSum(org, day, shares.where('day', '==', day));
  }
  for (const month of months) {
    const days = pages.where('book', '>', month).where('book', '<=', `${month}-31`);
    await rewriteAsSum(org, month, days);
  }
}

/**
 * Counts every order again, and gives how many there are. Orders can go on meanwhile, and a run
 * that is cut short leaves the totals no worse than it found them.
 */
export async function rebuildTotals(
  org: OrgStore,
  onProgress: (counted: number) => void = () => {},
): Promise<number> {
  await rewriteBooks(org);
  const oldestFirst = org.orders
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId())
    .select('createdAt', 'locationId')
    .limit(ORDERS_PER_READ);

  let counted = 0;
  let { docs } = await oldestFirst.get();
  while (docs.length > 0) {
    const ordinary = docs.filter(doc => doc.get('locationId') !== null).map(doc => doc.id);
    await countOrders(org, ordinary);
    // An order with thousands of destinations fills a commit by itself.
    for (const { id } of docs) if (!ordinary.includes(id)) await countOrders(org, [id]);
    onProgress((counted += docs.length));
    ({ docs } = await oldestFirst.startAfter(docs.at(-1)).get());
  }
  return counted;
}
