import deburr from 'lodash/deburr';
import * as z from 'zod';
import { idField } from './fields';

/** Milliseconds since 1970, which survive JSON and so the offline copy. */
export type Instant = number;

/** What every record that admins edit carries. */
export interface Editable {
  id: string;
  orgId: string;
  /** Rises with each edit, so that a save from a stale form is refused. */
  version: number;
  /** The name, folded, for lists in alphabetical order. */
  sortKey: string;
  /** What no two records may share, folded: the SKU, store code, email or name. */
  matchKey: string;
  searchKeys: string[];
  updatedAt: Instant;
}

/** Names the record that a form was opened on, or is null for a new one. */
export const editTargetField = z.object({ id: idField, version: z.int().min(0) }).nullable();
export type EditTarget = z.infer<typeof editTargetField>;

export function editTargetOf(record: Editable | null): EditTarget {
  return record && { id: record.id, version: record.version };
}

const SEARCH_KEY_LENGTH = 24;

export function fold(text: string): string {
  return deburr(text.normalize('NFKC')).toLowerCase().replace(/\s+/g, ' ').trim();
}

export function searchKeyOf(typed: string): string {
  return [...fold(typed)].slice(0, SEARCH_KEY_LENGTH).join('').trim();
}

/** Firestore has no text search, so a record lists every prefix that starts at one of its words. */
export function searchKeysOf(texts: string[]): string[] {
  const keys = new Set<string>();
  for (const text of texts.map(fold)) {
    for (const word of text.matchAll(/[^\s@._/(#-]+/g)) {
      let key = '';
      for (const character of searchKeyOf(text.slice(word.index))) {
        key += character;
        keys.add(key.trim());
      }
    }
  }
  return [...keys];
}

/** How a record is listed: sorted by its first label, matched by its last, found by any. */
export function listingOf(
  ...labels: [string, ...string[]]
): Pick<Editable, 'sortKey' | 'matchKey' | 'searchKeys'> {
  const matchKey = fold(labels.at(-1) ?? '');
  return { sortKey: fold(labels[0]), matchKey, searchKeys: searchKeysOf(labels) };
}
