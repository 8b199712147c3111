import type { ColumnTarget } from '../spreadsheets/matchColumns';
import { wordedFields, type TemplateField } from '../templates/field';

/** Photos cannot come from a column. */
export function columnTargetsOf(fields: TemplateField[]): ColumnTarget[] {
  return wordedFields(fields).map(({ key, label }) => ({ key, label }));
}
