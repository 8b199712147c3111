import { declaredValues, type Personalisation } from '../personalisation/values';
import type { TemplateField } from '../templates/field';
import { prefilledValues } from '../templates/prefill';
import type { Store } from './allocate';

export function isFilledByStore({ prefill, type }: TemplateField): boolean {
  return type !== 'image' && prefill !== null && prefill.from !== 'user';
}

/** What one store's copy prints: its own details, and the wording that every store shares. */
export function artworkValuesFor(
  store: Store,
  fields: TemplateField[],
  shared: Personalisation,
): Personalisation {
  const sharedFields = fields.filter(field => !isFilledByStore(field));
  return {
    ...declaredValues(sharedFields, shared),
    ...prefilledValues(fields, { location: store }),
  };
}
