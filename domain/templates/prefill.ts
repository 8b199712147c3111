import type { Location } from '../locations/location';
import { formatAttributeValue } from '../locations/storeAttributes';
import type { User } from '../users/user';
import { choiceFinder, type TemplateField } from './field';

export interface PrefillSources {
  user?: Pick<User, 'displayName' | 'email'> | null;
  location?: Pick<Location, 'name' | 'storeCode' | 'addressLines' | 'attributes'> | null;
}

function lookUp({ prefill }: TemplateField, { user, location }: PrefillSources): string {
  if (prefill?.from === 'user') return user?.[prefill.property] ?? '';
  if (!prefill || !location) return '';
  if (prefill.from === 'location') return [location[prefill.property]].flat().join('\n');
  const attributes = new Map(Object.entries(location.attributes));
  return formatAttributeValue(attributes.get(prefill.attributeId));
}

/** A value that is too long comes whole, so that preflight shows it and no name is cut short. */
export function prefilledValues(
  fields: TemplateField[],
  sources: PrefillSources,
): Record<string, string> {
  const entries = fields.flatMap(field => {
    const found = field.type === 'image' ? '' : lookUp(field, sources);
    const value = field.type === 'choice' ? choiceFinder(field)(found) : found;
    return value ? [[field.key, value] as const] : [];
  });
  return Object.fromEntries(entries);
}
