import { fromByteArray } from 'base64-js';

export function dataUriOf({
  contentType,
  bytes,
}: {
  contentType: string;
  bytes: Uint8Array;
}): string {
  return `data:${contentType};base64,${fromByteArray(bytes)}`;
}
