import { hashKey, type QueryKey } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { currentCopy } from './currentCopy';
import { keepingOf, KEPT_QUERIES } from './keptQueries';

/** How long a screen allows for reading the copy before it says that nothing is there. */
export const COPY_READ_MS = 1_000;

const QUERIES = 'queries/';

type Row = { id: string };

const folderOf = (kind: unknown): string => `${QUERIES}${String(kind)}/`;
const nameOf = (key: QueryKey): string => folderOf(key[0]) + hashKey(key.slice(1));

function parsed<T>(text: string | undefined): T | undefined {
  return text === undefined ? undefined : (JSON.parse(text) as T);
}

function rowsIn(list: unknown): Row[] {
  return Array.isArray(list) ? (list as Row[]) : ((list as { rows?: Row[] } | null)?.rows ?? []);
}

export async function readKept<T>(key: QueryKey): Promise<T | undefined> {
  return keepingOf(key) && parsed<T>(await currentCopy()?.read(nameOf(key)));
}

/** For what the server has confirmed, and nothing else. */
export function keep(key: QueryKey, data: unknown, copy = currentCopy()): void {
  const keeping = keepingOf(key);
  if (!keeping) return;
  copy?.write(nameOf(key), () => JSON.stringify(data));
  const { rows } = keeping;
  if (rows) rowsIn(data).forEach(row => keep([rows, row.id], row, copy));
}

/** For what never changes: the kept one, or else a fetched one, which is then kept. */
export async function keptOrFetched<T>(key: QueryKey, fetchIt: () => Promise<T>): Promise<T> {
  const copy = currentCopy();
  const kept = await readKept<T>(key);
  if (kept !== undefined) return kept;
  const fetched = await fetchIt();
  keep(key, fetched, copy);
  return fetched;
}

/** Every kept row of the kind that this list holds, whichever list brought it. */
export async function readKeptRows<T>(listKey: QueryKey): Promise<T[]> {
  const [copy, kind] = [currentCopy(), keepingOf(listKey)?.rows];
  if (!copy || !kind) return [];
  const names = await copy.namesStartingWith(folderOf(kind));
  const rows = await Promise.all(names.map(async name => parsed<T | null>(await copy.read(name))));
  return compact(rows);
}

/** Those of the ids for which `[kind, id]` is not on the device. */
export async function notKept(kind: string, ids: string[]): Promise<string[]> {
  const kept = new Set(await currentCopy()?.namesStartingWith(folderOf(kind)));
  return ids.filter(id => !kept.has(nameOf([kind, id])));
}

export async function forgetKept(key: QueryKey): Promise<void> {
  const unwanted = nameOf(key);
  if (keepingOf(key)) await currentCopy()?.remove(name => name === unwanted);
}

export async function forgetRowsExcept(listKey: QueryKey, ids: (string | null)[]): Promise<void> {
  const kind = keepingOf(listKey)?.rows;
  const wanted = new Set(ids.map(id => nameOf([kind, id])));
  await currentCopy()?.remove(name => name.startsWith(folderOf(kind)) && !wanted.has(name));
}

export async function forgetAllKept(): Promise<void> {
  await currentCopy()?.remove(name => name.startsWith(QUERIES));
}

export async function trimKept(): Promise<void> {
  const copy = currentCopy();
  await copy?.removeOtherCopies();
  for (const [kind, { most }] of KEPT_QUERIES) await copy?.trim(folderOf(kind), most);
}
