import type { Instant } from '../records';

/** Under Firestore's 1 MiB for a document. */
export const CHUNK_BYTES = 900_000;

export type FileAccess =
  /** Anyone who has its unguessable address: logos and catalog images. */
  | 'public'
  | 'members'
  | 'admins'
  /** Its owner, and whoever may read one of the orders that used it. */
  | 'owner';

/** Describes a file's bytes, which never change. */
export interface StoredFile {
  id: string;
  name: string;
  contentType: string;
  size: number;
  access: FileAccess;
  ownerId: string | null;
  createdAt: Instant;
}

export function chunkCountOf(size: number): number {
  return Math.ceil(size / CHUNK_BYTES);
}

/** Relative to the `files` function, so that stored addresses survive a move. */
export function publicUrlOf(orgId: string, fileId: string): string {
  return `${orgId}/${fileId}`;
}

/** Every public image has a small copy beside it. Takes an id or an address. */
export function thumbnailOf(image: string): string {
  return `${image}-thumb`;
}

export function fileIdOf(publicUrl: string): string {
  return publicUrl.slice(publicUrl.indexOf('/') + 1);
}
