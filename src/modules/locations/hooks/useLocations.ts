import type { Location } from '../../../../domain/locations/location';
import type { StoreAttribute } from '../../../../domain/locations/storeAttributes';
import { watchDoc } from '../../../common/api/firestore';
import { alphabetical } from '../../../common/api/pages';
import { useArchivable, type ArchiveFilter } from '../../../common/hooks/useArchivable';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { usePaged, type Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { locationsOf, locationsOpenTo, watchStoreAttributes } from '../services/locationQueries';

export function useLocation(id: string | null): Live<Location | null> {
  const { orgId } = useMembership().user;
  return useLive(['location', id], id ? watchDoc(locationsOf(orgId), id) : null);
}

/** The active locations of the user's department, or all of them for an admin. */
export function useOpenLocations(search: string): Paged<Location> {
  const { user } = useMembership();
  const key = ['openLocations', user.role, user.departmentId, search];
  return usePaged(key, alphabetical(locationsOpenTo(user), search));
}

/** For admins. */
export function useLocationList(filter: ArchiveFilter): Paged<Location> {
  return useArchivable(locationsOf(useMembership().user.orgId), filter);
}

/** For admins: every definition, archived ones included. */
export function useStoreAttributes(): Live<StoreAttribute[]> {
  return useLive(['storeAttributes'], watchStoreAttributes(useMembership().user.orgId));
}
