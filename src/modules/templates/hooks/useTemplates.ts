import type {
  StoredBrandKit,
  Template,
  TemplateVersion,
} from '../../../../domain/templates/stored';
import { watchDoc } from '../../../common/api/firestore';
import { alphabetical } from '../../../common/api/pages';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { templatesOf, versionsOf, watchBrandKit } from '../services/templateQueries';

export function useTemplates(search: string): Paged<Template> {
  const { orgId } = useMembership().user;
  return usePaged(['templates', search], alphabetical(templatesOf(orgId), search));
}

export function useTemplate(id: string | null): Live<Template | null> {
  const { orgId } = useMembership().user;
  return useLive(['templateDraft', id], id ? watchDoc(templatesOf(orgId), id) : null);
}

export function useTemplateVersions(templateId: string): Paged<TemplateVersion> {
  const { orgId } = useMembership().user;
  return usePaged(['templateVersions', templateId], versionsOf(orgId, templateId));
}

export function useBrandKit(): Live<StoredBrandKit | null> {
  return useLive(['brandKit'], watchBrandKit(useMembership().user.orgId));
}
