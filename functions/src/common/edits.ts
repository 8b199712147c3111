import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { FieldChange } from '../../../domain/activity/activity';
import { invalidField, Refusal } from '../../../domain/calls/refusal';
import { fold, listingOf, type Editable, type EditTarget } from '../../../domain/records';
import { found } from './documents';
import type { Work } from './work';

/** A record's fields by their labels, in the words that the audit log shows. */
export type Described = Record<string, string>;

export function requireVersion(stored: number, seen: number, what: string): void {
  if (stored === seen) return;
  const advice = 'Close it and open it again to see their changes';
  throw new Refusal('stale', `Someone else changed this ${what} while you were editing. ${advice}`);
}

/** The record that a form was opened on, unless someone has saved it since. Null for a new one. */
export async function readForEdit<T extends Editable>(
  { tx }: Work,
  records: CollectionReference<T>,
  target: EditTarget,
  what: string,
): Promise<T | null> {
  if (!target) return null;
  const record = found(await tx.get(records.doc(target.id)), what);
  requireVersion(record.version, target.version, what);
  return record;
}

export async function requireUnique<T extends Editable>(
  { tx }: Work,
  records: CollectionReference<T>,
  before: T | null,
  { field, value, message }: { field: string; value: string; message: string },
): Promise<void> {
  if (before?.matchKey === fold(value)) return;
  const taken = await tx.get(records.where('matchKey', '==', fold(value)).limit(1));
  if (!taken.empty) throw invalidField(field, message);
}

/** As `readForEdit`, for a record whose code no other may have. `label` is "store code". */
export async function readForUniqueEdit<T extends Editable>(
  work: Work,
  records: CollectionReference<T>,
  target: EditTarget,
  { what, field, label, value }: Record<'what' | 'field' | 'label' | 'value', string>,
): Promise<T | null> {
  const before = await readForEdit(work, records, target, what);
  const message = `Another ${what}, active or archived, has this ${label}`;
  await requireUnique(work, records, before, { field, value, message });
  return before;
}

export function changesBetween(before: Described | null, after: Described): FieldChange[] {
  return Object.keys({ ...after, ...before })
    .map(field => ({ field, from: before?.[field] ?? '', to: after[field] ?? '' }))
    .filter(({ from, to }) => from !== to);
}

export interface Edit<T extends Editable> {
  /** Its activity is `<kind>.created` or `<kind>.changed`. */
  kind: string;
  before: T | null;
  /** For a new record, all of its fields. Otherwise only these are written. */
  fields: Partial<T>;
  /** Its name, then the code that must be unique if that is not the name. */
  labels: [string, ...string[]];
  describe: (record: T) => Described;
}

/** Saves an admin's edit under a new version, and records what changed. */
export function writeEdit<T extends Editable>(
  work: Work,
  records: CollectionReference<T>,
  { kind, before, fields, labels, describe }: Edit<T>,
): T {
  const id = before?.id ?? fields.id ?? records.doc().id;
  const ref = records.doc(id) as DocumentReference;
  const written = {
    ...fields,
    ...listingOf(...labels),
    id,
    orgId: work.org.id,
    version: (before?.version ?? 0) + 1,
    updatedAt: work.now,
  };
  if (before) work.tx.update(ref, written);
  else work.tx.create(ref, written);

  const after = { ...before, ...written } as T;
  work.record({
    type: `${kind}.${before ? 'changed' : 'created'}`,
    title: before ? 'Changed' : 'Created',
    subject: { kind, id, name: labels[0] },
    changes: changesBetween(before && describe(before), describe(after)),
  });
  return after;
}
