import type { saveLocationCall } from '../../../domain/locations/contracts';
import { readForUniqueEdit } from '../common/edits';
import type { Handler } from '../common/feature';
import { readLocationFacts, writeLocation } from './writeLocation';

export const saveLocation: Handler<typeof saveLocationCall> = (call, { target, ...fields }) =>
  call.commit(async work => {
    const before = await readForUniqueEdit(work, work.org.locations, target, {
      what: 'location',
      field: 'storeCode',
      label: 'store code',
      value: fields.storeCode,
    });
    const facts = await readLocationFacts(work, [{ before, fields }]);
    return { id: writeLocation(work, before, fields, facts).id };
  });
