import { useQuery } from '@tanstack/react-query';
import {
  coveredBy,
  findDecidersCall,
  type Colleague,
  type Delegation,
} from '../../../../domain/approvals/delegation';
import { canDecide } from '../../../../domain/users/user';
import { callServer } from '../../../common/api/callServer';
import { watchDoc } from '../../../common/api/firestore';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useNow } from '../../../common/hooks/useNow';
import type { Paged } from '../../../common/hooks/usePaged';
import { useMembership } from '../../../stores/membership';
import { delegationsOf, watchDelegationsTo } from '../services/approvalQueries';

/** The delegations to this user that are in force. */
export function useCovering(): Delegation[] {
  const { user } = useMembership();
  const { data = [] } = useLive(
    ['delegationsToMe'],
    canDecide(user) ? watchDelegationsTo(user) : null,
  );
  return coveredBy(user.id, data, useNow());
}

export function useMyDelegation(): Live<Delegation | null> {
  const { id, orgId } = useMembership().user;
  return useLive(['myDelegation'], watchDoc(delegationsOf(orgId), id));
}

export function useDeciderSearch(search: string): Paged<Colleague> {
  const pages = useQuery({
    queryKey: ['deciderSearch', search],
    queryFn: async () => ({ rows: await callServer(findDecidersCall, { search }), hasMore: false }),
    staleTime: 0,
  });
  return { pages, loadMore: () => {} };
}
