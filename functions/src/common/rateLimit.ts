import { FieldValue } from 'firebase-admin/firestore';
import { HOUR } from '../../../domain/time/durations';
import { derivedId } from './documents';
import type { ServerServices } from './services';

/** Counts one use of `key` in this clock hour, and says whether that is still within the limit. */
export async function withinHourlyLimit(
  { db, clock }: ServerServices,
  key: string,
  limit: number,
): Promise<boolean> {
  const hour = Math.floor(clock.now() / HOUR);
  const counter = db.collection('rateLimits').doc(derivedId(key, hour));
  const expiresAt = new Date((hour + 1) * HOUR);
  await counter.set({ uses: FieldValue.increment(1), expiresAt }, { merge: true });
  return (await counter.get()).get('uses') <= limit;
}
