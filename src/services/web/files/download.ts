import type { OutgoingFile } from '../../files';

// Safari reads the address only after the user has agreed to the download.
const ADDRESS_LIFETIME_MS = 60_000;

export function download({ name, contentType, bytes }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([bytes as Uint8Array<ArrayBuffer>], { type: contentType }),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
}
