import { wordedFields, type TemplateField } from '../templates/field';
import { parsePhotoValue } from '../templates/photoValue';
import { dotted } from '../words';

/** What was entered for a template, by field key. */
export type Personalisation = Record<string, string>;

/** A key such as "constructor" must not find what every object inherits. */
export function valueOf(values: Personalisation, key: string): string {
  const value: unknown = values[key];
  return typeof value === 'string' ? value : '';
}

/** Only what the template declares, so that nothing else can reach the artwork. */
export function declaredValues(fields: TemplateField[], values: Personalisation): Personalisation {
  const entries = fields.map(({ key }) => [key, valueOf(values, key).trim()] as const);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

export function photoIdsIn(fields: TemplateField[], rows: readonly Personalisation[]): string[] {
  const ids = fields
    .filter(field => field.type === 'image')
    .flatMap(({ key }) => rows.flatMap(row => parsePhotoValue(valueOf(row, key))?.fileId ?? []));
  return [...new Set(ids)];
}

/** The words that tell one line of an item from another. */
export function describeValues(fields: TemplateField[], values: Personalisation): string {
  return dotted(
    ...wordedFields(fields).map(({ key }) => valueOf(values, key).replace(/\s+/g, ' ')),
  );
}

interface Finding {
  fieldKey: string | null;
  message: string;
}

/** One sentence for each field that fails, with the first thing wrong with it. */
export function reasonsFor(fields: TemplateField[], findings: Finding[]): string[] {
  const reasons = new Map<string | null, string>();
  for (const { fieldKey, message } of findings) {
    const label = fields.find(field => field.key === fieldKey)?.label ?? 'Design';
    if (!reasons.has(fieldKey)) reasons.set(fieldKey, `${label}: ${message}`);
  }
  return [...reasons.values()];
}
