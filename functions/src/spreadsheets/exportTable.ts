import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import type { exportTableCall } from '../../../domain/spreadsheets/contracts';
import { formatCount } from '../../../domain/words';
import type { Handler } from '../common/feature';
import { withinHourlyLimit } from '../common/rateLimit';
import { storeTable } from './storeTable';

/** It stores whatever the caller sends, so it is rationed as uploads are. */
export const exportTable: Handler<typeof exportTableCall> = async (call, { table, format }) => {
  if (!(await withinHourlyLimit(call, `exports ${call.user.id}`, LIMITS.uploadsPerHour))) {
    const limit = formatCount(LIMITS.uploadsPerHour);
    throw new Refusal('overLimit', `You can export at most ${limit} files an hour`);
  }
  return storeTable(call, table, format);
};
