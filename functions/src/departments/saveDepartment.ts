import type { saveDepartmentCall } from '../../../domain/departments/contracts';
import { readForUniqueEdit } from '../common/edits';
import type { Handler } from '../common/feature';
import { readDepartmentFacts, writeDepartment } from './writeDepartment';

export const saveDepartment: Handler<typeof saveDepartmentCall> = (call, { target, ...fields }) =>
  call.commit(async work => {
    const before = await readForUniqueEdit(work, work.org.departments, target, {
      what: 'department',
      field: 'name',
      label: 'name',
      value: fields.name,
    });
    const facts = await readDepartmentFacts(work, [{ before, fields }]);
    return { id: writeDepartment(work, before, fields, facts).id };
  });
