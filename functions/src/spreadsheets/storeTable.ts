import type { SheetFormat, Table } from '../../../domain/spreadsheets/table';
import { DAY } from '../../../domain/time/durations';
import { onDemand, type Call } from '../common/feature';
import { storeFile } from '../files/fileStore';

const CONTENT_TYPES: Record<SheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const tableBytes = onDemand(async () => (await import('./writing/tableBytes')).tableBytes);

/** Stores a table as a file that only the caller can download, for a day. */
export async function storeTable(
  call: Call,
  table: Table,
  format: SheetFormat,
): Promise<{ fileId: string }> {
  const file = await storeFile(
    call,
    {
      name: `${table.name.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-')}.${format}`,
      contentType: CONTENT_TYPES[format],
      access: 'owner',
      ownerId: call.user.id,
      lifeMs: DAY,
    },
    await tableBytes(table, format),
  );
  return { fileId: file.id };
}
