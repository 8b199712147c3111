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
  return area.MemberArea;
});

export function AppNavigator(): ReactElement {
  const session = useSessionStore(state => state.session);
  if (session.status === 'starting') return <LaunchScreen />;
  if (session.status === 'signedOut') return <SignedOutArea />;
  const { identity } = session;
  return <MemberArea key={identity.id} identity={identity} whileLoading={<LaunchScreen />} />;
}
