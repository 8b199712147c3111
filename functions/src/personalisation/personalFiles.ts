import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { DAY } from '../../../domain/time/durations';
import type { OrgContext } from '../common/work';
import { readFile, storeFile, type NewFile } from '../files/fileStore';
import { readAssets, type Asset } from '../templates/assets';

/** How long photos and rows wait in a cart. */
export const UNORDERED_LIFE = 90 * DAY;

/** Leaves out what is someone else's, and what is past its expiry. */
export async function readOwnFiles(
  reader: Transaction | Firestore,
  { org, clock }: OrgContext,
  ownerId: string,
  fileIds: string[],
): Promise<Asset[]> {
  return (await readAssets(reader, org, fileIds)).filter(
    file =>
      file.access === 'owner' &&
      file.ownerId === ownerId &&
      (file.expiresAt === null || file.createdAt + UNORDERED_LIFE > clock.now()),
  );
}

export async function storeJson(
  context: OrgContext,
  file: Omit<NewFile, 'contentType'>,
  value: unknown,
): Promise<string> {
  const bytes = Buffer.from(JSON.stringify(value));
  return (await storeFile(context, { ...file, contentType: 'application/json' }, bytes)).id;
}

export async function readJson<T>(context: OrgContext, fileId: string): Promise<T> {
  return JSON.parse((await readFile(context, fileId)).bytes.toString()) as T;
}
