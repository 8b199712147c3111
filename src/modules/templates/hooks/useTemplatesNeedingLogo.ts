import { query, where } from 'firebase/firestore';
import { LOGO_KIT_ID } from '../../../../domain/templates/artworkSource';
import type { Template } from '../../../../domain/templates/stored';
import { watchList } from '../../../common/api/firestore';
import { useLive } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import { templatesOf } from '../services/templateQueries';

/** Starters that nobody has edited are left out: they are redrawn with the organisation's name. */
export function useTemplatesNeedingLogo(): Template[] {
  const { orgId } = useMembership().user;
  const withLogo = query(templatesOf(orgId), where('kitIds', 'array-contains', LOGO_KIT_ID));
  const { data = [] } = useLive(['templatesWithLogo'], watchList(withLogo));
  return data.filter(template => !template.followsBrand && template.publishedVersionId !== null);
}
