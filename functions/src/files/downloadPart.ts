import { noAccess } from '../../../domain/calls/refusal';
import type { downloadPartCall } from '../../../domain/files/contracts';
import { found } from '../common/documents';
import type { Handler } from '../common/feature';
import { mayReadFile } from './fileAccess';
import { chunkRef, fileRef } from './fileStore';

export const downloadPart: Handler<typeof downloadPartCall> = async (call, input) => {
  const file = found(await fileRef(call.org, input.fileId).get(), 'file');
  if (!(await mayReadFile(call, file, input.orderId))) throw noAccess();
  const { bytes } = found(await chunkRef(call.org, file.id, input.part).get(), 'part of the file');
  const { name, contentType, size } = file;
  return { name, contentType, size, base64: Buffer.from(bytes).toString('base64') };
};
