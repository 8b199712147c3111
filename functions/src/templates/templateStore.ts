import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import { artworkSourceOf, type ArtworkSource } from '../../../domain/templates/artworkSource';
import {
  BRAND_KIT_ID,
  type StoredBrandKit,
  type Template,
  type TemplateVersion,
} from '../../../domain/templates/stored';
import { readAll } from '../common/documents';
import type { OrgStore } from '../common/orgStore';

type Reader = Transaction | Firestore;

export function templatesOf(org: OrgStore): CollectionReference<Template> {
  return org.collection('templates');
}

export function versionsOf(org: OrgStore): CollectionReference<TemplateVersion> {
  return org.collection('templateVersions');
}

export function brandKitRef(org: OrgStore): DocumentReference<StoredBrandKit> {
  return org.collection<StoredBrandKit>('adminSettings').doc(BRAND_KIT_ID);
}

export async function readBrandKit(reader: Reader, org: OrgStore): Promise<StoredBrandKit> {
  const [kit] = await readAll(reader, [brandKitRef(org)]);
  if (!kit) throw new Refusal('wrongState', 'The brand kit is still being prepared');
  return kit;
}

export interface PublishedTemplate {
  version: TemplateVersion;
  kit: StoredBrandKit;
  source: ArtworkSource;
}

/** What an order placed now would print from. Null when the template has no published version. */
export async function readPublished(
  reader: Reader,
  org: OrgStore,
  templateId: string,
): Promise<PublishedTemplate | null> {
  const [template] = await readAll(reader, [templatesOf(org).doc(templateId)]);
  if (!template?.publishedVersionId) return null;
  const [[version], kit] = await Promise.all([
    readAll(reader, [versionsOf(org).doc(template.publishedVersionId)]),
    readBrandKit(reader, org),
  ]);
  return version ? { version, kit, source: artworkSourceOf(version, kit) } : null;
}
