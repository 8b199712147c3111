import * as z from 'zod';
import { idField, nameField, optionalNameField } from '../fields';
import { LIMITS } from '../limits';
import { fold, type Instant } from '../records';
import { formatCount } from '../words';

export const MOST_ATTRIBUTES = 50;
const MOST_CHOICES = 100;

const ATTRIBUTE_TYPES = ['number', 'choice', 'yesNo', 'text'] as const;
export type AttributeType = (typeof ATTRIBUTE_TYPES)[number];

export const ATTRIBUTE_TYPE_NAMES: Record<AttributeType, string> = {
  number: 'Number',
  choice: 'Choice',
  yesNo: 'Yes or no',
  text: 'Text',
};

const allDiffer = (texts: string[]): boolean => new Set(texts.map(fold)).size === texts.length;

export const storeAttributeFieldsSchema = z
  .object({
    name: nameField,
    /** Fixed once saved, because stores hold values of it. */
    type: z.enum(ATTRIBUTE_TYPES),
    /** Empty unless the type is `choice`. A store's value is the choice's own text. */
    choices: z
      .array(optionalNameField)
      .overwrite(choices => choices.filter(Boolean))
      .max(MOST_CHOICES, `An attribute has at most ${MOST_CHOICES} choices`)
      .refine(allDiffer, 'Two choices are the same'),
    /** False once archived. Stores keep their values, but no form asks for them. */
    active: z.boolean(),
  })
  .refine(({ type, choices }) => type !== 'choice' || choices.length > 0, {
    path: ['choices'],
    message: 'List at least one choice',
  });

/** Something that differs from store to store, such as its number of windows. */
export interface StoreAttribute extends z.output<typeof storeAttributeFieldsSchema> {
  id: string;
  version: number;
}

/** The id, in `adminSettings`, of the document that holds every definition. */
export const STORE_ATTRIBUTES_ID = 'storeAttributes';

export interface StoreAttributeSettings {
  attributes: StoreAttribute[];
  updatedAt: Instant;
}

export type AttributeValue = number | string | boolean;
/** By attribute id. An attribute that is not filled in is absent. */
export type AttributeValues = Record<string, AttributeValue>;

/** Null and blank text stand for "not filled in", and are dropped. */
export const attributeValuesField = z
  .record(
    idField,
    z.union([z.number(), optionalNameField, z.boolean(), z.null()], 'Enter a whole number'),
  )
  .transform(
    values =>
      Object.fromEntries(
        Object.entries(values).filter(([, value]) => value !== null && value !== ''),
      ) as AttributeValues,
  );

export function attributeValueProblem(
  { type, choices }: StoreAttribute,
  value: AttributeValue,
): string | null {
  switch (type) {
    case 'number':
      return Number.isInteger(value) && Number(value) >= 0 && Number(value) <= LIMITS.quantity
        ? null
        : `Enter a whole number from 0 to ${formatCount(LIMITS.quantity)}`;
    case 'choice':
      return choices.some(choice => choice === value) ? null : `Choose ${choices.join(' or ')}`;
    case 'yesNo':
      return typeof value === 'boolean' ? null : 'Choose yes or no';
    case 'text':
      return typeof value === 'string' ? null : 'Enter text';
  }
}

export function formatAttributeValue(value: AttributeValue | undefined): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value ?? '');
}
