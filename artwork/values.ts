import truncate from 'lodash/truncate';
import { FIELD_TOKENS, type TemplateField } from '../domain/templates/field';
import { formatPhone } from '../domain/templates/phone';
import { parsePhotoValue } from '../domain/templates/photoValue';
import type { ArtworkInputs, Problem, Values } from './types';

export type PrintedValues = ReadonlyMap<string, string>;

function faultIn(field: TemplateField, value: string): string | null {
  if (!value) return field.required ? 'Required' : null;
  if (field.type === 'image') return parsePhotoValue(value) ? null : 'Choose a photo';
  if (field.type === 'choice')
    return field.choices.some(choice => choice.normalize() === value)
      ? null
      : `"${truncate(value)}" is not one of the choices`;
  return [...value].length > field.maxLength ? `Use at most ${field.maxLength} characters` : null;
}

/** The declared fields' values as they will print. Any other key is ignored. */
export function readValues(
  { template, kit }: ArtworkInputs,
  values: Values,
): { printed: PrintedValues; problems: Problem[] } {
  const given = new Map(Object.entries(values));
  const printed = new Map<string, string>();
  const problems: Problem[] = [];
  for (const field of template.fields) {
    const value = (given.get(field.key) ?? '')
      .normalize()
      .replace(/\r\n?/g, '\n')
      .replace(/\t/g, ' ')
      .trim();
    const formatted = field.type === 'phone' && value ? formatPhone(value, kit.phoneFormat) : value;
    const message = formatted === null ? 'Enter a phone number' : faultIn(field, value);
    if (message) problems.push({ fieldKey: field.key, message });
    printed.set(field.key, formatted ?? value);
  }
  return { printed, problems };
}

/** A line whose fields are all empty closes up. */
export function fillWording(
  wording: string,
  values: PrintedValues,
  escape: (value: string, offset: number) => string = value => value,
): string {
  const lines: string[] = [];
  for (const line of wording.split('\n')) {
    let [fields, filled] = [0, 0];
    const text = line.replace(FIELD_TOKENS, (token, offset: number) => {
      const value = values.get(token.slice(2, -2)) ?? '';
      fields += 1;
      if (value) filled += 1;
      return escape(value, offset);
    });
    if (fields === 0 || filled > 0) lines.push(text.trim());
  }
  return lines.join('\n');
}
