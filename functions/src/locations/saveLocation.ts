import type { saveLocationCall } from '../../../domain/locations/contracts';
import { readForEdit, requireUnique } from '../common/edits';
import type { Handler } from '../common/feature';
import { readLocationFacts, writeLocation } from './writeLocation';

export const saveLocation: Handler<typeof saveLocationCall> = (call, { target, ...fields }) =>
  call.commit(async work => {
    const { locations } = work.org;
    const before = await readForEdit(work, locations, target, 'location');
    await requireUnique(work, locations, before, {
      field: 'storeCode',
      value: fields.storeCode,
      message: 'Another location, active or archived, has this store code',
    });
    const facts = await readLocationFacts(work, [{ before, fields }]);
    return { id: writeLocation(work, before, fields, facts).id };
  });
