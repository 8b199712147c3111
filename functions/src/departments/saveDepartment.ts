import type { saveDepartmentCall } from '../../../domain/departments/contracts';
import { readForEdit, requireUnique } from '../common/edits';
import type { Handler } from '../common/feature';
import { readDepartmentFacts, writeDepartment } from './writeDepartment';

export const saveDepartment: Handler<typeof saveDepartmentCall> = (call, { target, ...fields }) =>
  call.commit(async work => {
    const { departments } = work.org;
    const before = await readForEdit(work, departments, target, 'department');
    await requireUnique(work, departments, before, {
      field: 'name',
      value: fields.name,
      message: 'Another department, active or archived, has this name',
    });
    const facts = await readDepartmentFacts(work, [{ before, fields }]);
    return { id: writeDepartment(work, before, fields, facts).id };
  });
