import { fromByteArray, toByteArray } from 'base64-js';
import { Refusal } from '../../../domain/calls/refusal';
import { downloadPartCall, startUploadCall, uploadPartCall } from '../../../domain/files/contracts';
import { CHUNK_BYTES, chunkCountOf } from '../../../domain/files/storedFile';
import { appServices } from '../../services/appServices';
import type { OutgoingFile, PickedFile } from '../../services/files';
import { callServer } from './callServer';

/** Takes the share done, from 0 to 1. */
type OnProgress = (share: number) => void;

export function publicFileAddress(url: string): string {
  return `${appServices().firebase.filesUrl}/${url}`;
}

/** Returns the id of a file that is the user's alone, and that expires unless a call uses it. */
export async function uploadFile(file: PickedFile, onProgress?: OnProgress): Promise<string> {
  const input = { name: file.name, size: file.size };
  const [problem] = startUploadCall.input.safeParse(input).error?.issues ?? [];
  if (problem) throw new Refusal('invalid', problem.message);

  const bytes = await file.read();
  const { fileId } = await callServer(startUploadCall, { ...input, size: bytes.length });
  const parts = chunkCountOf(bytes.length);
  for (let part = 0; part < parts; part++) {
    const base64 = fromByteArray(bytes.subarray(part * CHUNK_BYTES, (part + 1) * CHUNK_BYTES));
    await callServer(uploadPartCall, { fileId, part, base64 });
    onProgress?.((part + 1) / parts);
  }
  return fileId;
}

export async function downloadFile(
  fileId: string,
  { orderId = null, onProgress }: { orderId?: string | null; onProgress?: OnProgress } = {},
): Promise<OutgoingFile> {
  const first = await callServer(downloadPartCall, { fileId, part: 0, orderId });
  const bytes = new Uint8Array(first.size);
  const parts = chunkCountOf(first.size);
  for (let part = 0; part < parts; part++) {
    const { base64 } = part ? await callServer(downloadPartCall, { fileId, part, orderId }) : first;
    bytes.set(toByteArray(base64), part * CHUNK_BYTES);
    onProgress?.((part + 1) / parts);
  }
  return { name: first.name, contentType: first.contentType, bytes };
}
