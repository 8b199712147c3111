import type { OrgStore } from '../common/orgStore';
import { claimNumber, untilRaceIsWon } from './counters';

/**
 * Taken outside the order's transaction and without a lock, so that unrelated orders never wait
 * for each other. A refused order therefore leaves a gap.
 */
export function takeOrderNumber(org: OrgStore): Promise<string> {
  return untilRaceIsWon(async () => {
    const batch = org.ref.firestore.batch();
    const number = await claimNumber(org, 'orders', batch);
    await batch.commit();
    return String(number);
  });
}
