import type { ColumnTarget } from '../../../domain/spreadsheets/matchColumns';
import type { Sheet, SheetSource } from '../../../domain/spreadsheets/sheet';
import { onDemand, type Call } from '../common/feature';
import { readUpload } from '../files/upload';

export const parseSheet = onDemand(async () => (await import('./reading/parseSheet')).parseSheet);

/** Reads the caller's upload. The `expected` headings help to tell the header from a title. */
export async function readSheet(
  call: Call,
  { fileId, ...answers }: SheetSource,
  expected: readonly ColumnTarget[] = [],
): Promise<Sheet> {
  const { file, bytes } = await readUpload(call, fileId);
  return parseSheet({ name: file.name, bytes, ...answers }, expected);
}
