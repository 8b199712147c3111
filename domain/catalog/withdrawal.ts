import type { Instant } from '../records';
import { ROLES } from '../users/user';
import { isVisibleTo, type Item } from './item';

/** Tells devices to look again at an item that they may no longer be allowed to read. */
export interface Withdrawal {
  /** The item's. */
  id: string;
  updatedAt: Instant;
}

export function isWithdrawnFromAnyone(before: Item, after: Item): boolean {
  return ROLES.some(role => isVisibleTo(before, role) && !isVisibleTo(after, role));
}
