import { DAY } from '../../../../domain/time/durations';
import { found } from '../../common/documents';
import type { OrgContext } from '../../common/work';
import { fileReaderOf, storeFile } from '../../files/fileStore';
import { stationeryOf } from '../../pdf/documents/stationery';
import type { BusinessDocument } from '../../pdf/documents/types';
import { writeDocuments } from '../../pdf/documents/writeDocuments';

/** One branded PDF, which admins can download for a day. */
export async function storePapers(
  context: OrgContext,
  title: string,
  documents: BusinessDocument[],
): Promise<{ fileId: string; name: string }> {
  const organisation = found(await context.org.ref.get(), 'organisation');
  const bytes = await writeDocuments({
    ...stationeryOf(organisation, organisation.currency),
    documents,
    readFile: fileReaderOf(context),
  });
  const name = `${title}.pdf`;
  const file = { name, contentType: 'application/pdf', access: 'admins', lifeMs: DAY } as const;
  return { fileId: (await storeFile(context, file, bytes)).id, name };
}
