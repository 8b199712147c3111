import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import * as z from 'zod';
import { idField, nameField, quantityField } from '../fields';
import { LIMITS } from '../limits';
import { formatCount } from '../words';

/** What someone asks for on one line. */
export const selectionSchema = z.object({
  itemId: idField,
  /** Kept so that a line can still be named after its item is withdrawn. */
  itemName: nameField,
  qty: quantityField,
  personalisation: z.record(idField, z.string().max(LIMITS.textLength)),
  /** The rows that a line made from data prints. */
  dataRunId: idField.nullable(),
});
export type Selection = z.infer<typeof selectionSchema>;

export const cartEntrySchema = selectionSchema.extend({
  id: idField,
  addedAt: z.int(),
  /** Never unset, so that a device that was offline cannot revive a removed or ordered line. */
  removed: z.boolean(),
});
export type CartEntry = z.infer<typeof cartEntrySchema>;

export function hasArtwork({ personalisation, dataRunId }: Selection): boolean {
  return Boolean(dataRunId) || !isEmpty(personalisation);
}

/** The security rules take no more than this in one line of a cart. */
const MOST_CHARACTERS = 40_000;

export function textProblem({
  personalisation,
}: Pick<Selection, 'personalisation'>): string | null {
  if (Object.values(personalisation).join('').length <= MOST_CHARACTERS) return null;
  return `One line holds at most ${formatCount(MOST_CHARACTERS)} characters`;
}

/** Two selections of the same artwork share a line. */
export function isSameArtwork(a: Selection, b: Selection): boolean {
  return (
    a.itemId === b.itemId &&
    a.dataRunId === b.dataRunId &&
    isEqual(a.personalisation, b.personalisation)
  );
}

export function quantitiesByItem(lines: { itemId: string; qty: number }[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const { itemId, qty } of lines) sums.set(itemId, (sums.get(itemId) ?? 0) + qty);
  return sums;
}
