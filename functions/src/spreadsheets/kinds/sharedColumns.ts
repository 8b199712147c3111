import type { Department } from '../../../../domain/departments/department';
import { oneOf, yesOrNo } from '../../../../domain/spreadsheets/cellTypes';
import { RecordIndex } from '../../../../domain/spreadsheets/RecordIndex';
import { ROLE_NAMES, ROLES } from '../../../../domain/users/user';
import { fieldColumn, type RecordColumn } from '../records/recordColumn';

export const ROLE = oneOf(
  ROLES.map(role => [role, ROLE_NAMES[role], role, `${role}s`, `${ROLE_NAMES[role]}s`]),
);

const ACTIVE = yesOrNo(['active', 'enabled'], ['inactive', 'disabled', 'archived']);

export function activeColumn(hint: string): RecordColumn<{ active: boolean }> {
  const aliases = ['Status', 'Enabled'];
  return fieldColumn('active', ACTIVE, { label: 'Active', aliases, hint, example: 'Yes' });
}

export function departmentColumn(
  departments: Pick<Department, 'id' | 'name' | 'active'>[],
): RecordColumn<{ departmentId: string | null }> {
  const reference = new RecordIndex(departments, ({ name }) => name).reference('department');
  return fieldColumn('departmentId', reference, {
    label: 'Department',
    aliases: ['Department name', 'Dept'],
    hint: 'The name of a department that you have added',
    example: departments.find(({ active }) => active)?.name ?? '',
  });
}
