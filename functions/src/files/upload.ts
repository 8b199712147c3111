import { invalidField, noAccess, Refusal } from '../../../domain/calls/refusal';
import type { startUploadCall, uploadPartCall } from '../../../domain/files/contracts';
import { CHUNK_BYTES, type StoredFile } from '../../../domain/files/storedFile';
import { LIMITS } from '../../../domain/limits';
import { DAY } from '../../../domain/time/durations';
import { formatCount } from '../../../domain/words';
import { found, unlessDoneBefore } from '../common/documents';
import type { Call, Handler } from '../common/feature';
import { withinHourlyLimit } from '../common/rateLimit';
import { chunkRef, describeFile, fileRef, readBytes, type FileRecord } from './fileStore';

export const UNUSED_FILE_LIFE = 7 * DAY;

async function ownFile({ org, user }: Call, fileId: string): Promise<FileRecord> {
  const file = found(await fileRef(org, fileId).get(), 'file');
  if (file.ownerId !== user.id) throw noAccess();
  return file;
}

/** The bytes of a file that this caller uploaded. They are unchecked: any name, any content. */
export async function readUpload(
  call: Call,
  fileId: string,
): Promise<{ file: StoredFile; bytes: Buffer }> {
  const file = await ownFile(call, fileId);
  return { file, bytes: await readBytes(call, file) };
}

export const startUpload: Handler<typeof startUploadCall> = async (call, { name, size }) => {
  const ownerId = call.user.id;
  if (!(await withinHourlyLimit(call, `uploads ${ownerId}`, LIMITS.uploadsPerHour))) {
    const limit = formatCount(LIMITS.uploadsPerHour);
    throw new Refusal('overLimit', `You can upload at most ${limit} files an hour`);
  }
  return call.commit(({ tx, org, now }) => {
    const contentType = 'application/octet-stream';
    const file = describeFile(
      { name, contentType, access: 'owner', ownerId, lifeMs: UNUSED_FILE_LIFE },
      size,
      now,
    );
    tx.create(fileRef(org, file.id), file);
    return { fileId: file.id };
  });
};

export const uploadPart: Handler<typeof uploadPartCall> = async (call, input) => {
  const { id, size } = await ownFile(call, input.fileId);
  const bytes = Buffer.from(input.base64, 'base64');
  const expected = Math.min(CHUNK_BYTES, size - input.part * CHUNK_BYTES);
  if (expected <= 0 || bytes.length !== expected) {
    throw invalidField('part', 'This part does not fit the file');
  }
  // Files never change: a part that is sent again leaves the first in place.
  await unlessDoneBefore(chunkRef(call.org, id, input.part).create({ bytes }));
  return null;
};
