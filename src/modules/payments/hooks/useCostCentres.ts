import type { CostCentre } from '../../../../domain/payments/costCentre';
import { watchDoc } from '../../../common/api/firestore';
import { activeOnly, alphabetical } from '../../../common/api/pages';
import { useArchivable, type ArchiveFilter } from '../../../common/hooks/useArchivable';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { costCentresOf } from '../services/costCentreQueries';

export function useCostCentre(id: string | null): Live<CostCentre | null> {
  const { orgId } = useMembership().user;
  return useLive(['costCentre', id], id ? watchDoc(costCentresOf(orgId), id) : null);
}

export function useCostCentres(filter: ArchiveFilter): Paged<CostCentre> {
  return useArchivable(costCentresOf(useMembership().user.orgId), filter);
}

export function useOpenCostCentres(search: string): Paged<CostCentre> {
  const open = activeOnly(costCentresOf(useMembership().user.orgId));
  return usePaged(['openCostCentres', search], alphabetical(open, search));
}
