import { getExampleNumber, isSupportedCountry } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import sortBy from 'lodash/sortBy';
import type { BrandKit } from './brandKit';
import { wordedFields, type TemplateField } from './field';

export type Trial = 'sample' | 'shortest' | 'longest';

/** The first whose pattern matches a field's label stands in for it. */
const SAMPLES: [RegExp, string][] = [
  [/e-?mail/i, 'alex.morgan@example.com'],
  [/web|link|url/i, 'https://example.com'],
  [/address/i, '18 Market Street\nRiverside'],
  [/code|number/i, '0042'],
  [/store|location|branch/i, 'Market Street'],
  [/product/i, 'Everyday favourite'],
  [/name/i, 'Alex Morgan'],
  [/job|role/i, 'Store manager'],
  [/price/i, '24.99'],
  [/head|title/i, 'The new season is here'],
  [/detail|description|message/i, 'Come in this weekend and be the first to see what is new.'],
];
const FILLER = 'Wilhelmina Montgomery Hammond Woodward ';

export function examplePhone(country: string): string {
  const example = isSupportedCountry(country) ? getExampleNumber(country, examples) : undefined;
  return example?.nationalNumber ?? '';
}

function trialValue(field: TemplateField, trial: Trial, country: string): string {
  if (field.type === 'phone') return examplePhone(country);
  if (field.type === 'choice') {
    const choices = trial === 'sample' ? field.choices : sortBy(field.choices, 'length');
    return choices.at(trial === 'longest' ? -1 : 0) ?? '';
  }
  if (trial === 'shortest') return '1';
  if (trial === 'longest') return ''.padEnd(field.maxLength, FILLER).replace(/ $/, 's');
  const sample = SAMPLES.find(([pattern]) => pattern.test(field.label))?.[1] ?? field.label;
  return [...sample].slice(0, field.maxLength).join('');
}

/** Values to try a design with, for every field but the photos. */
export function trialValues(
  fields: TemplateField[],
  trial: Trial,
  { country }: BrandKit['phoneFormat'],
): Record<string, string> {
  const worded = wordedFields(fields);
  return Object.fromEntries(worded.map(field => [field.key, trialValue(field, trial, country)]));
}
