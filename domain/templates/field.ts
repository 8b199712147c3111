import * as z from 'zod';
import { idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { fold } from '../records';

const prefillSchema = z.discriminatedUnion('from', [
  z.object({ from: z.literal('user'), property: z.enum(['displayName', 'email']) }),
  z.object({
    from: z.literal('location'),
    property: z.enum(['name', 'storeCode', 'addressLines']),
  }),
  z.object({ from: z.literal('locationAttribute'), attributeId: idField }),
]);

export const templateFieldSchema = z
  .object({
    key: idField,
    label: nameField,
    type: z.enum(['text', 'phone', 'image', 'choice']),
    maxLength: z.int().min(1).max(LIMITS.textLength),
    required: z.boolean(),
    choices: z.array(nameField).max(100, 'Offer at most 100 choices').default([]),
    prefill: prefillSchema.nullable().default(null),
  })
  .refine(field => field.type !== 'choice' || field.choices.length > 0, {
    path: ['choices'],
    message: 'Add at least one choice',
  });
export type TemplateField = z.infer<typeof templateFieldSchema>;

/** All but the photos. */
export function wordedFields(fields: TemplateField[]): TemplateField[] {
  return fields.filter(field => field.type !== 'image');
}

/** Finds the choice that a text from elsewhere means, whatever its case, accents or spacing. */
export function choiceFinder({ choices }: TemplateField): (text: string) => string | undefined {
  const folded = new Map(choices.map(choice => [fold(choice), choice]));
  return text => (choices.includes(text) ? text : folded.get(fold(text)));
}

export const FIELD_TOKENS = /\{\{[\w-]+\}\}/g;

/** The keys that wording such as `Store {{storeCode}}` refers to. */
export function keysIn(wording: string): string[] {
  return (wording.match(FIELD_TOKENS) ?? []).map(token => token.slice(2, -2));
}
