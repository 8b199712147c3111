import { lazy, Suspense, type ReactElement } from 'react';
import { LaunchScreen } from '../modules/auth/screens/LaunchScreen';
import { useSessionStore } from '../stores/sessionStore';
import { SignedOutArea } from './SignedOutArea';

const MemberArea = lazy(async () => ({ default: (await import('./MemberArea')).MemberArea }));

export function AppNavigator(): ReactElement {
  const session = useSessionStore(state => state.session);
  if (session.status === 'starting') return <LaunchScreen />;
  if (session.status === 'signedOut') return <SignedOutArea />;
  return (
    <Suspense fallback={<LaunchScreen />}>
      <MemberArea key={session.identity.id} identity={session.identity} />
    </Suspense>
  );
}
