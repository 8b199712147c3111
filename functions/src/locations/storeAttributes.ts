import { FieldPath, type DocumentReference } from 'firebase-admin/firestore';
import difference from 'lodash/difference';
import { invalidField, Refusal } from '../../../domain/calls/refusal';
import type { saveStoreAttributeCall } from '../../../domain/locations/contracts';
import {
  ATTRIBUTE_TYPE_NAMES,
  MOST_ATTRIBUTES,
  STORE_ATTRIBUTES_ID,
  type StoreAttribute,
  type StoreAttributeSettings,
} from '../../../domain/locations/storeAttributes';
import { fold } from '../../../domain/records';
import { rowsOf } from '../common/documents';
import { changesBetween, requireVersion, type Described } from '../common/edits';
import type { Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';
import type { Work } from '../common/work';

export function storeAttributesRef(org: OrgStore): DocumentReference<StoreAttributeSettings> {
  return org.collection<StoreAttributeSettings>('adminSettings').doc(STORE_ATTRIBUTES_ID);
}

/** Every definition, archived ones included, in the order that they were added. */
export async function readStoreAttributes({ tx, org }: Work): Promise<StoreAttribute[]> {
  return (await tx.get(storeAttributesRef(org))).data()?.attributes ?? [];
}

function describe({ name, type, choices, active }: StoreAttribute): Described {
  return {
    Name: name,
    Type: ATTRIBUTE_TYPE_NAMES[type],
    Choices: choices.join(', '),
    Status: active ? 'Active' : 'Archived',
  };
}

/** No change of a definition may leave a store with a value that it does not allow. */
async function requireValuesStillFit(
  { tx, org }: Work,
  before: StoreAttribute,
  after: StoreAttribute,
): Promise<void> {
  if (after.type !== before.type) {
    throw invalidField('type', 'The type cannot change. Archive this attribute and add another');
  }
  const value = new FieldPath('attributes', before.id);
  for (const choice of difference(before.choices, after.choices)) {
    const [store] = rowsOf(await tx.get(org.locations.where(value, '==', choice).limit(1)));
    if (store) {
      const advice = 'Give its stores another choice before removing it';
      throw invalidField('choices', `"${choice}" is in use, such as at ${store.name}. ${advice}`);
    }
  }
}

export const saveStoreAttribute: Handler<typeof saveStoreAttributeCall> = (call, input) =>
  call.commit(async work => {
    const { target, ...fields } = input;
    const all = await readStoreAttributes(work);
    const before = all.find(({ id }) => id === target?.id) ?? null;
    const after: StoreAttribute = {
      ...fields,
      choices: fields.type === 'choice' ? fields.choices : [],
      id: before?.id ?? storeAttributesRef(work.org).parent.doc().id,
      version: (before?.version ?? 0) + 1,
    };

    if (target) {
      if (!before) throw new Refusal('notFound', 'That attribute does not exist');
      requireVersion(before.version, target.version, 'attribute');
      await requireValuesStillFit(work, before, after);
    } else if (all.length >= MOST_ATTRIBUTES) {
      throw new Refusal('overLimit', `There can be at most ${MOST_ATTRIBUTES} store attributes`);
    }
    if (all.some(other => other !== before && fold(other.name) === fold(after.name))) {
      throw invalidField('name', 'Another attribute has this name');
    }

    work.tx.set(storeAttributesRef(work.org), {
      attributes: before ? all.map(each => (each === before ? after : each)) : [...all, after],
      updatedAt: work.now,
    });
    work.record({
      type: before ? 'storeAttribute.changed' : 'storeAttribute.created',
      title: before ? 'Changed' : 'Created',
      subject: { kind: 'storeAttribute', id: after.id, name: after.name },
      changes: changesBetween(before && describe(before), describe(after)),
    });
    return { id: after.id };
  });
