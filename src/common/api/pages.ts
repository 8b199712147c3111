import {
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import { searchKeyOf, type Editable } from '../../../domain/records';
import { watchList } from './firestore';
import { mapSource, type Source } from './source';

export const PAGE_SIZE = 25;

/** A filtered query and the field that orders it. Each row's `id` must be its document's. */
export interface Listing<T> {
  records: Query<T>;
  by: keyof T & string;
  direction: 'asc' | 'desc';
  /** The query's filters again, for listing the rows on the device when offline. */
  matches?: (row: T) => boolean;
}

export interface Pages<T> {
  rows: T[];
  hasMore: boolean;
}

/** The sort value and id of a page's last row. */
export type Cursor = [unknown, string];

export function activeOnly<T>(records: Query<T>): Query<T> {
  return query(records, where('active', '==', true));
}

export function matching<T>(records: Query<T>, search: string): Query<T> {
  const key = searchKeyOf(search);
  return key ? query(records, where('searchKeys', 'array-contains', key)) : records;
}

export function alphabetical<T extends Editable>(records: Query<T>, search: string): Listing<T> {
  const key = searchKeyOf(search);
  // Of these lists a device keeps only the pickers', which offer nothing archived.
  const matches = (row: T & { active?: boolean }): boolean =>
    row.active !== false && (!key || row.searchKeys.includes(key));
  return { records: matching(records, search), by: 'sortKey', direction: 'asc', matches };
}

export function listedFrom<T>(held: T[], { by, direction, matches }: Listing<T>): Pages<T> {
  const rows = sortBy(matches ? held.filter(matches) : held, [by, 'id']);
  return { rows: direction === 'desc' ? rows.reverse() : rows, hasMore: false };
}

/** Where the next page starts, if there is one. */
export function endOf<T extends { id: string }>(
  pages: Pages<T> | undefined,
  { by }: Listing<T>,
): Cursor | null {
  const last = pages?.hasMore ? pages.rows.at(-1) : undefined;
  return last ? [last[by], last.id] : null;
}

/** The rows after `start`: up to `end`, however many that is, or else one page of them. */
export function watchPage<T>(
  { records, by, direction }: Listing<T>,
  start: Cursor | null,
  end: Cursor | null,
): Source<Pages<T>> {
  const sorted = query(records, orderBy(by, direction), orderBy(documentId(), direction));
  const rest = start ? query(sorted, startAfter(...start)) : sorted;
  return mapSource(watchList(query(rest, end ? endAt(...end) : limit(PAGE_SIZE))), rows => ({
    rows,
    hasMore: end !== null || rows.length === PAGE_SIZE,
  }));
}
