import type { ColumnTarget } from '../spreadsheets/matchColumns';
import type { TemplateField } from '../templates/field';

/** Photos cannot come from a column. */
export function columnTargetsOf(fields: TemplateField[]): ColumnTarget[] {
  return fields.filter(field => field.type !== 'image').map(({ key, label }) => ({ key, label }));
}
