import { Refusal } from '../../../domain/calls/refusal';
import type { exportRecordsCall } from '../../../domain/spreadsheets/contracts';
import { dayOf } from '../../../domain/time/calendar';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { kindNamed } from './kinds';
import { storeTable } from './storeTable';

export const exportRecords: Handler<typeof exportRecordsCall> = async (call, input) => {
  const kind = kindNamed(input.kind);
  if (!kind.exportAll) throw new Refusal('invalid', `${kind.title} cannot be exported`);
  const [table, orgDoc] = await Promise.all([kind.exportAll(call), call.org.ref.get()]);
  const today = dayOf(call.clock.now(), found(orgDoc, 'organisation').timeZone);
  return storeTable(call, { ...table, name: `${kind.title} ${today}` }, input.format);
};
