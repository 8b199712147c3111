import { invalidField } from '../../../domain/calls/refusal';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import type { FileRecord } from '../files/fileStore';
import { readOwnFiles } from '../personalisation/personalFiles';

/** The screen-sized copy of a photo that the caller uploaded and the server has checked. */
export async function readOwnPhoto(call: Call, { tx }: Work, photoId: string): Promise<FileRecord> {
  const [photo] = await readOwnFiles(tx, call, call.user.id, [photoId]);
  if (photo?.checkedAs !== 'preview') throw invalidField('photoId', 'Add the photo again');
  return photo;
}
