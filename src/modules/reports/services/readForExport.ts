import {
  getCountFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import { formatCount } from '../../../../domain/words';
import { asRefusal, withTimeout } from '../../../common/api/failures';

const ROWS_PER_READ = 500;
const MOST_ROWS = LIMITS.importRows;

async function answered<T>(read: Promise<T>): Promise<T> {
  try {
    return await withTimeout(read);
  } catch (error) {
    throw asRefusal(error);
  }
}

/** Every row of a list, including those that its screen has not scrolled to. */
export async function readForExport<T>(sorted: Query<T>): Promise<T[]> {
  const counted = await answered(getCountFromServer(query(sorted, limit(MOST_ROWS + 1))));
  if (counted.data().count > MOST_ROWS) {
    const message = `This export holds at most ${formatCount(MOST_ROWS)} rows. Choose fewer days`;
    throw new Refusal('overLimit', message);
  }
  const rows: T[] = [];
  for (let rest = sorted; ;) {
    const page = query(rest, limit(ROWS_PER_READ));
    const docs: QueryDocumentSnapshot<T>[] = (await answered(getDocsFromServer(page))).docs;
    rows.push(...docs.map(doc => doc.data()));
    if (docs.length < ROWS_PER_READ) return rows;
    rest = query(sorted, startAfter(docs.at(-1)));
  }
}
