import { query, where, type CollectionReference } from 'firebase/firestore';
import {
  BRAND_KIT_ID,
  type StoredBrandKit,
  type Template,
  type TemplateVersion,
} from '../../../../domain/templates/stored';
import type { Editable } from '../../../../domain/records';
import { orgCollection, watchDoc } from '../../../common/api/firestore';
import type { Listing } from '../../../common/api/pages';
import type { Source } from '../../../common/api/source';

export type NamedList = Editable & { name: string };

export function templatesOf(orgId: string): CollectionReference<Template> {
  return orgCollection(orgId, 'templates');
}

export function namedListsOf(orgId: string): CollectionReference<NamedList> {
  return orgCollection(orgId, 'dataLists');
}

export function versionsOf(orgId: string, templateId: string): Listing<TemplateVersion> {
  const versions = orgCollection<TemplateVersion>(orgId, 'templateVersions');
  const records = query(versions, where('templateId', '==', templateId));
  return { records, by: 'number', direction: 'desc' };
}

export function watchBrandKit(orgId: string): Source<StoredBrandKit | null> {
  return watchDoc(orgCollection<StoredBrandKit>(orgId, 'adminSettings'), BRAND_KIT_ID);
}
