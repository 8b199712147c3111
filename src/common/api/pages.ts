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
import uniqBy from 'lodash/uniqBy';
import { searchKeyOf, type Editable } from '../../../domain/records';
import { watchList } from './firestore';
import { allSources, mapSource, type Source } from './source';

const PAGE_SIZE = 25;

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

/** Each page but the last is fixed between two cursors, so live changes leave no gap. */
export function watchPages<T extends { id: string }>(
  { records, by, direction }: Listing<T>,
  cursors: Cursor[],
): Source<Pages<T>> {
  const sorted = query(records, orderBy(by, direction), orderBy(documentId(), direction));
  const pages = [null, ...cursors].map((start, index) => {
    const rest = start ? query(sorted, startAfter(...start)) : sorted;
    const end = cursors[index];
    return watchList(query(rest, end ? endAt(...end) : limit(PAGE_SIZE)));
  });
  return mapSource(allSources(pages), loaded => ({
    // A row that moves between pages is in both for a moment.
    rows: uniqBy(loaded.flat(), row => row.id),
    hasMore: loaded[cursors.length]?.length === PAGE_SIZE,
  }));
}
