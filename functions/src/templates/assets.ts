import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import type { ImageAsset, PdfBackground } from '../../../domain/templates/stored';
import { readAll } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext } from '../common/work';
import { fileRef, storeFile, type FileRecord, type NewFile } from '../files/fileStore';
import { UNUSED_FILE_LIFE } from '../files/upload';

export const UNTIL_USED = { access: 'members', lifeMs: UNUSED_FILE_LIFE } as const;

export type AssetKind = 'font' | 'iccProfile' | 'image' | 'pdf' | 'preview';

/** Only the server's own checks write these, so a raw upload never has them. */
interface Checked {
  checkedAs: AssetKind;
  image?: ImageAsset;
  /** On the preview of a PDF page: the page that it shows. */
  background?: PdfBackground;
}

export type Asset = FileRecord & Partial<Checked>;

export async function storeAsset(
  context: OrgContext,
  file: NewFile & Checked,
  bytes: Uint8Array,
): Promise<string> {
  return (await storeFile(context, file, bytes)).id;
}

/** Leaves out those that do not exist, and checks nobody's access. */
export function readAssets(
  reader: Transaction | Firestore,
  org: OrgStore,
  fileIds: string[],
): Promise<Asset[]> {
  const refs = [...new Set(fileIds)].map(id => fileRef(org, id));
  return readAll(reader, refs);
}

/** Refuses unless each file passed the check for this kind, and is nobody's personal file. */
export async function requireAssets(
  reader: Transaction | Firestore,
  org: OrgStore,
  kind: AssetKind,
  fileIds: string[],
): Promise<Asset[]> {
  const assets = await readAssets(reader, org, fileIds);
  const usable = assets.filter(asset => asset.checkedAs === kind && asset.access !== 'owner');
  if (usable.length === new Set(fileIds).size) return usable;
  throw new Refusal('notFound', 'An uploaded file is missing or has expired. Upload it again');
}
