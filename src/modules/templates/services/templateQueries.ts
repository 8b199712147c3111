import { query, where, type CollectionReference } from 'firebase/firestore';
import {
  BRAND_KIT_ID,
  type StoredBrandKit,
  type Template,
  type TemplateVersion,
} from '../../../../domain/templates/stored';
import { orgCollection, watchDoc } from '../../../common/api/firestore';
import type { Listing } from '../../../common/api/pages';
import type { Source } from '../../../common/api/source';

export function templatesOf(orgId: string): CollectionReference<Template> {
  return orgCollection(orgId, 'templates');
}

export function versionsOf(orgId: string, templateId: string): Listing<TemplateVersion> {
  const versions = orgCollection<TemplateVersion>(orgId, 'templateVersions');
  const records = query(versions, where('templateId', '==', templateId));
  return { records, by: 'number', direction: 'desc' };
}

export function watchBrandKit(orgId: string): Source<StoredBrandKit | null> {
  return watchDoc(orgCollection<StoredBrandKit>(orgId, 'adminSettings'), BRAND_KIT_ID);
}
