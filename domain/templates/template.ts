import * as z from 'zod';
import { idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { elementSchema, type TemplateElement } from './element';
import { keysIn, templateFieldSchema } from './field';
import { trimSchema } from './trim';

const backgroundSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('image'), fileId: idField }),
  z.object({
    kind: z.literal('pdf'),
    fileId: idField,
    pageIndex: z.int().min(0),
    previewFileId: idField,
    /** Of that page, with its bleed. */
    width: z.number().positive().max(28_800),
    height: z.number().positive().max(28_800),
  }),
]);

const pageSchema = z.object({
  name: nameField,
  background: backgroundSchema.nullable(),
  /** From the bottom layer to the top. */
  elements: z.array(elementSchema),
});
export type DesignPage = z.infer<typeof pageSchema>;

export function isBlank({ background, elements }: DesignPage): boolean {
  return !background && elements.length === 0;
}

const sourceDatasetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['locations', 'users']) }),
  z.object({ kind: z.literal('list'), listId: idField }),
]);

export function fieldKeysOf(element: TemplateElement): string[] {
  if (element.type === 'text') return keysIn(element.text);
  if (element.type === 'qr') return Object.values(element.content).flatMap(keysIn);
  return element.type === 'image' && element.source.kind === 'field' ? [element.source.key] : [];
}

export const templateSchema = z
  .object({
    name: nameField,
    fields: z.array(templateFieldSchema).max(60, 'A template has at most 60 fields'),
    lockedElements: z.array(idField).max(LIMITS.templateElements),
    sourceDataset: sourceDatasetSchema.nullable(),
    trim: trimSchema,
    bleed: z.number().min(0).max(144),
    safeMargin: z.number().min(0).max(720),
    pages: z
      .array(pageSchema)
      .min(1, 'Add a page')
      .max(LIMITS.templatePages, `A template has at most ${LIMITS.templatePages} pages`),
  })
  .superRefine(({ fields, pages, lockedElements }, context) => {
    const refuse = (part: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [part], message });
    const elements = pages.flatMap(page => page.elements);
    const ids = new Set(elements.map(element => element.id));
    const byKey = new Map(fields.map(field => [field.key, field]));

    if (elements.length > LIMITS.templateElements) {
      refuse('pages', `A template has at most ${LIMITS.templateElements} elements`);
    }
    if (ids.size < elements.length) refuse('pages', 'Two elements have the same id');
    if (byKey.size < fields.length) refuse('fields', 'Two fields have the same key');
    if (lockedElements.some(id => !ids.has(id))) {
      refuse('lockedElements', 'A locked element is not on any page');
    }
    for (const element of elements) {
      for (const key of fieldKeysOf(element)) {
        const field = byKey.get(key);
        if (!field) refuse('pages', `There is no field "${key}"`);
        else if ((field.type === 'image') !== (element.type === 'image')) {
          refuse('pages', `${field.label} is the wrong kind of field for its element`);
        }
      }
    }
  });
export type TemplateDesign = z.infer<typeof templateSchema>;
