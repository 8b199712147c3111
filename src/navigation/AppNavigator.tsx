import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { LaunchScreen } from '../modules/auth/screens/LaunchScreen';
import { useSessionStore } from '../stores/sessionStore';
import { loadedOnDemand } from './loadedOnDemand';
import { SignedOutArea } from './SignedOutArea';

const MemberArea = loadedOnDemand(async () => {
  // Nearly every visit reaches the catalog, so its code comes now rather than a trip later.
  const [area] = await Promise.all([
    import('./MemberArea'),
    import('../modules/catalog/screens/CatalogScreen'),
  ]);
  await area.preloadTab('catalog');
  return area.MemberArea;
});

/** Starts on the code behind sign-in before it is known whether anyone is signed in. */
export function preloadMemberArea(): void {
  MemberArea.preload?.().catch(noop);
}

export function AppNavigator(): ReactElement {
  const session = useSessionStore(state => state.session);
  if (session.status === 'starting') return <LaunchScreen />;
  if (session.status === 'signedOut') return <SignedOutArea />;
  const { identity } = session;
  return <MemberArea key={identity.id} identity={identity} whileLoading={<LaunchScreen />} />;
}
