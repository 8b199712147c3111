import isEqual from 'lodash/isEqual';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import type { Organisation } from '../../../../domain/organisation/organisation';
import { SECOND } from '../../../../domain/time/durations';
import { claimsOf, type User } from '../../../../domain/users/user';
import { orgCollection, rootCollection, watchDoc } from '../../../common/api/firestore';
import { queryCache } from '../../../common/api/queryCache';
import { useLive } from '../../../common/hooks/useLive';
import { together, type Loadable } from '../../../common/ui';
import { applyBranding } from '../../../stores/brandingStore';
import type { Membership } from '../../../stores/membership';
import type { Identity } from '../../../stores/sessionStore';
import { openingKeys } from '../../offline/services/openingData';
import { ACCOUNT_DISABLED, endSession, refreshIdentity } from '../services/session';

const CLAIMS_RETRY_MS = 3 * SECOND;

/** Follows the user's own record and organisation, and acts on a change to either at once. */
export function useLiveMembership(identity: Identity): Loadable<Membership> {
  const { id, orgId } = identity;
  const keys = openingKeys(identity);
  const me = useLive(keys.me, watchDoc(orgCollection<User>(orgId, 'users'), id));
  const org = useLive(keys.organisation, watchDoc(rootCollection<Organisation>('orgs'), orgId));
  const [record, organisation] = [me.data, org.data];

  const cutOff = me.error?.code === 'noAccess' || record === null || record?.active === false;
  useEffect(() => {
    if (cutOff) void endSession(ACCOUNT_DISABLED);
  }, [cutOff]);

  const tokenOutdated = Boolean(record && !isEqual(claimsOf(record), claimsOf(identity)));
  useEffect(() => {
    if (!tokenOutdated) return;
    // The claims are set just after the record changes, so the first refresh can be too early.
    void refreshIdentity();
    const timer = setInterval(() => void refreshIdentity(), CLAIMS_RETRY_MS);
    return () => {
      clearInterval(timer);
      // Whatever was refused under the old token is asked for again.
      void queryCache.cancelQueries().then(() => queryCache.invalidateQueries());
    };
  }, [tokenOutdated]);

  useLayoutEffect(() => {
    if (organisation) applyBranding(organisation);
  }, [organisation]);

  const data = useMemo(
    () => (record && organisation ? { user: { ...record, ...identity }, organisation } : undefined),
    [record, organisation, identity],
  );
  const { error, refetch } = together({ me, org });
  return { data, refetch, error: cutOff || tokenOutdated ? null : error };
}
