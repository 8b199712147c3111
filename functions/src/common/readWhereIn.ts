import type { Query } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { rowsOf } from './documents';

/** The most values that an `in` filter takes. */
const VALUES_PER_QUERY = 30;

/** The records whose field has one of any number of values. */
export async function readWhereIn<T>(
  records: Query<T>,
  field: keyof T & string,
  values: string[],
): Promise<T[]> {
  const parts = chunk(uniq(values), VALUES_PER_QUERY).map(some =>
    records.where(field, 'in', some).get(),
  );
  return (await Promise.all(parts)).flatMap(rowsOf);
}
