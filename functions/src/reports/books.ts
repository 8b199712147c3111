import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { rowsIn, type BookPage, type RowKey } from '../../../domain/reports/totals';
import { derivedId } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import { writeIfUnchanged } from './optimistic';

/** An eighth of Firestore's limit, so that an order rewrites, and a listener receives, little. */
export const PAGE_BYTES = 128 * 1024;

type Row = [key: RowKey, ...cells: unknown[]];
/** Each page's rows, by the key that the page starts at. The first starts at ''. */
type Pages = Map<RowKey, string>;

/** Every change to a book rewrites its first page, so that page alone shows a lost race. */
export interface FirstPage extends BookPage {
  /** The keys that the book's pages start at, in order. */
  contents: RowKey[];
  /** Firestore keeps a document's update time when a write changes nothing in it. */
  revision: number;
}

export interface OpenBook {
  org: OrgStore;
  name: string;
  first: DocumentSnapshot<FirstPage>;
}

export function pagesOf(org: OrgStore): CollectionReference<BookPage> {
  return org.collection('reportTotals');
}

function pageRef(org: OrgStore, book: string, start: RowKey): DocumentReference<BookPage> {
  return pagesOf(org).doc(start === '' ? book : `${book}_${derivedId(start)}`);
}

export async function openBooks(org: OrgStore, names: string[]): Promise<OpenBook[]> {
  if (names.length === 0) return [];
  const firsts = await org.ref.firestore.getAll(...names.map(name => pageRef(org, name, '')));
  return firsts.map(first => ({ org, name: first.id, first: first as OpenBook['first'] }));
}

function contentsOf({ first }: OpenBook): RowKey[] {
  return first.data()?.contents ?? [''];
}

/** Halves rows, which are in order of key, until each part fits a page. */
function paginate(start: RowKey, rows: Row[]): [RowKey, string][] {
  const json = JSON.stringify(rows);
  const half = Math.ceil(rows.length / 2);
  const middle = rows[half];
  if (!middle || Buffer.byteLength(json) <= PAGE_BYTES) return [[start, json]];
  return [...paginate(start, rows.slice(0, half)), ...paginate(middle[0], rows.slice(half))];
}

function writePages(batch: WriteBatch, book: OpenBook, pages: Pages, contents: RowKey[]): void {
  const { org, name, first } = book;
  const { rowsJson = '[]', revision = 0 } = first.data() ?? {};
  writeIfUnchanged(batch, first, {
    book: name,
    rowsJson: pages.get('') ?? rowsJson,
    contents: [...new Set(contents)].sort(),
    revision: revision + 1,
  });
  for (const [start, json] of pages) {
    if (start !== '') batch.set(pageRef(org, name, start), { book: name, rowsJson: json });
  }
}

/** Merges rows into the pages that their keys fall on, and reads and writes no others. */
export async function amendBook<R extends Row>(
  batch: WriteBatch,
  book: OpenBook,
  rows: R[],
  merge: (kept: R[], added: R[]) => R[],
): Promise<void> {
  const contents = contentsOf(book);
  const byPage = groupBy(rows, ([key]) => contents[sortedLastIndex(contents, key) - 1]);
  const amended = await Promise.all(
    Object.entries(byPage).map(async ([start, added]) => {
      const page = start === '' ? book.first : await pageRef(book.org, book.name, start).get();
      const merged = sortBy(merge(rowsIn<R>(page.data()), added), ([key]) => key);
      return paginate(start, merged).filter(
        ([key, json]) => key !== start || json !== page.data()?.rowsJson,
      );
    }),
  );
  const pages = new Map(amended.flat());
  if (pages.size > 0) writePages(batch, book, pages, [...contents, ...pages.keys()]);
}

/** Replaces the whole book, whatever state its pages are in. */
export async function rewriteBook(batch: WriteBatch, book: OpenBook, rows: Row[]): Promise<void> {
  const { org, name } = book;
  const sorted = sortBy(rows, ([key]) => key);
  const pages = new Map(paginate('', sorted));
  const kept = new Set([...pages.keys()].map(start => pageRef(org, name, start).id));
  const stored = await pagesOf(org).where('book', '==', name).select().get();
  for (const page of stored.docs) if (!kept.has(page.id)) batch.delete(page.ref);
  writePages(batch, book, pages, [...pages.keys()]);
}
