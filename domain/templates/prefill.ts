import type { Location } from '../locations/location';
import { fold } from '../records';
import type { User } from '../users/user';
import type { TemplateField } from './field';

export interface PrefillSources {
  user?: Pick<User, 'displayName' | 'email'> | null;
  location?: Pick<Location, 'name' | 'storeCode' | 'addressLines' | 'attributes'> | null;
}

function lookUp({ prefill }: TemplateField, { user, location }: PrefillSources): string {
  if (prefill?.from === 'user') return user?.[prefill.property] ?? '';
  if (!prefill || !location) return '';
  if (prefill.from === 'location') return [location[prefill.property]].flat().join('\n');

  const value = new Map(Object.entries(location.attributes)).get(prefill.attributeId) ?? '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value);
}

/** A value that is too long comes whole, so that preflight shows it and no name is cut short. */
export function prefilledValues(
  fields: TemplateField[],
  sources: PrefillSources,
): Record<string, string> {
  const entries = fields.flatMap(field => {
    const found = field.type === 'image' ? '' : lookUp(field, sources);
    const value =
      field.type === 'choice' ? field.choices.find(choice => fold(choice) === fold(found)) : found;
    return value ? [[field.key, value] as const] : [];
  });
  return Object.fromEntries(entries);
}
