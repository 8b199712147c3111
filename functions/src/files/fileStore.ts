import { randomBytes } from 'node:crypto';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import range from 'lodash/range';
import { Refusal } from '../../../domain/calls/refusal';
import { CHUNK_BYTES, chunkCountOf, type StoredFile } from '../../../domain/files/storedFile';
import { HOUR } from '../../../domain/time/durations';
import { found, readAll } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext, Work } from '../common/work';

/**
 * Only the record expires, and its chunks follow it. Keeping a file must not rewrite them: the
 * documents that one transaction changes may come to 10 MiB at most.
 */
export interface FileRecord extends StoredFile {
  expiresAt: Date | null;
}

interface Chunk {
  bytes: Uint8Array;
}

export const FILES = 'files';

export interface NewFile extends Pick<StoredFile, 'name' | 'contentType' | 'access'> {
  id?: string;
  ownerId?: string;
  /** How long it stays unless `keepFile` is called. Without this it stays for good. */
  lifeMs?: number;
}

export function fileRef(org: OrgStore, fileId: string): DocumentReference<FileRecord> {
  return org.collection<FileRecord>(FILES).doc(fileId);
}

function chunksOf(org: OrgStore, fileId: string): CollectionReference<Chunk> {
  return org.collection(`${FILES}/${fileId}/chunks`);
}

export function chunkRef(org: OrgStore, fileId: string, part: number): DocumentReference<Chunk> {
  return chunksOf(org, fileId).doc(String(part));
}

function chunkRefs(org: OrgStore, { id, size }: Pick<StoredFile, 'id' | 'size'>) {
  return range(chunkCountOf(size)).map(part => chunkRef(org, id, part));
}

export function describeFile(file: NewFile, size: number, now: number): FileRecord {
  const { id = randomBytes(16).toString('hex'), ownerId = null, lifeMs, ...rest } = file;
  const expiresAt = lifeMs === undefined ? null : new Date(now + lifeMs);
  return { ...rest, id, ownerId, size, createdAt: now, expiresAt };
}

export async function storeFile(
  { org, clock }: OrgContext,
  file: NewFile,
  bytes: Uint8Array,
): Promise<StoredFile> {
  const record = describeFile(file, bytes.length, clock.now());
  const { expiresAt, ...stored } = record;
  // First, so that chunks which were cut short still expire.
  if (expiresAt) await fileRef(org, record.id).set(record);
  await Promise.all(
    chunkRefs(org, record).map((ref, part) =>
      ref.set({ bytes: bytes.subarray(part * CHUNK_BYTES, (part + 1) * CHUNK_BYTES) }),
    ),
  );
  // Last, so that a file that stays for good is whole.
  if (!expiresAt) await fileRef(org, record.id).set(record);
  return stored;
}

export async function readBytes({ db, org }: OrgContext, file: StoredFile): Promise<Buffer> {
  const chunks = await readAll(db, chunkRefs(org, file));
  const bytes = Buffer.concat(chunks.map(chunk => chunk.bytes));
  if (bytes.length === file.size) return bytes;
  throw new Refusal('notFound', `${file.name} is incomplete or has expired. Upload it again`);
}

/** Checks nobody's access: for a file that the caller named, use `readUpload`. */
export async function readFile(
  context: OrgContext,
  fileId: string,
): Promise<{ file: StoredFile; bytes: Buffer }> {
  const file = found(await fileRef(context.org, fileId).get(), 'file');
  return { file, bytes: await readBytes(context, file) };
}

export function fileReaderOf(context: OrgContext): (fileId: string) => Promise<Buffer> {
  return async fileId => (await readFile(context, fileId)).bytes;
}

/** Stops a file from expiring, once a record refers to it. */
export function keepFile({ tx, org }: Work, file: FileRecord): void {
  if (file.expiresAt !== null) tx.update(fileRef(org, file.id), { expiresAt: null });
}

/** Lets a file expire, once no record refers to it. Whoever is reading it has time to finish. */
export function releaseFile({ tx, org, now }: Work, fileId: string): void {
  tx.update(fileRef(org, fileId), { expiresAt: new Date(now + HOUR) });
}

/** Deletes the chunks of a file that does not exist. */
export async function sweepChunks({ db, org }: OrgContext, fileId: string): Promise<void> {
  if (!(await fileRef(org, fileId).get()).exists) await db.recursiveDelete(chunksOf(org, fileId));
}
