import memoize from 'lodash/memoize';
import * as z from 'zod';
import { idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import {
  formatAttributeValue,
  type AttributeType,
  type AttributeValue,
  type AttributeValues,
  type StoreAttribute,
} from '../locations/storeAttributes';
import { fold } from '../records';

const COMPARISONS = ['is', 'isNot', 'atLeast', 'atMost', 'contains'] as const;
export type Comparison = (typeof COMPARISONS)[number];

export const COMPARISON_NAMES: Record<Comparison, string> = {
  is: 'is',
  isNot: 'is not',
  atLeast: 'is at least',
  atMost: 'is at most',
  contains: 'contains',
};

export const COMPARISONS_FOR: Record<AttributeType, [Comparison, ...Comparison[]]> = {
  number: ['atLeast', 'atMost', 'is', 'isNot'],
  choice: ['is', 'isNot'],
  yesNo: ['is'],
  text: ['is', 'isNot', 'contains'],
};

export const conditionSchema = z.object({
  attributeId: idField,
  comparison: z.enum(COMPARISONS),
  /** A store's value is compared with each, and one match is enough. */
  values: z
    .array(z.union([z.int().min(0).max(LIMITS.quantity), nameField, z.boolean()], 'Enter a value'))
    .min(1, 'Choose a value')
    .max(100, 'Choose at most 100 values'),
});
export type Condition = z.infer<typeof conditionSchema>;

/** An id such as "constructor" must not find what every object inherits. */
export function attributeOf(profile: AttributeValues, id: string): AttributeValue | undefined {
  return Object.hasOwn(profile, id) ? profile[id] : undefined;
}

function holds({ comparison, values }: Condition, actual: AttributeValue): boolean {
  const equals = (value: AttributeValue): boolean =>
    value === actual || (typeof actual === 'string' && fold(String(value)) === fold(actual));
  switch (comparison) {
    case 'is':
      return values.some(equals);
    case 'isNot':
      return !values.some(equals);
    case 'atLeast':
      return values.some(value => Number(actual) >= Number(value));
    case 'atMost':
      return values.some(value => Number(actual) <= Number(value));
    case 'contains':
      return values.some(value => fold(String(actual)).includes(fold(String(value))));
  }
}

/**
 * Null if a store fails one of the conditions. Otherwise the ids of the attributes that it would
 * need before anyone could tell, so an empty list means that it meets them all.
 */
type ProfileTest = (profile: AttributeValues) => string[] | null;

export function profileTestOf(conditions: Condition[]): ProfileTest {
  // Folding text is slow, and stores share a few values between them.
  const tests = conditions.map(condition => ({
    attributeId: condition.attributeId,
    passes: memoize((actual: AttributeValue) => holds(condition, actual)),
  }));
  return profile => {
    const missing: string[] = [];
    for (const { attributeId, passes } of tests) {
      const actual = attributeOf(profile, attributeId);
      if (actual === undefined) missing.push(attributeId);
      else if (!passes(actual)) return null;
    }
    return missing;
  };
}

export function attributeName(attributes: StoreAttribute[], id: string): string {
  return attributes.find(attribute => attribute.id === id)?.name ?? 'An unknown attribute';
}

/** "Format is Flagship or Mall". */
export function describeCondition(condition: Condition, attributes: StoreAttribute[]): string {
  const name = attributeName(attributes, condition.attributeId);
  const values = condition.values.map(formatAttributeValue).join(' or ');
  return `${name} ${COMPARISON_NAMES[condition.comparison]} ${values}`;
}
