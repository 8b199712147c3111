import type { ReactElement, ReactNode } from 'react';
import { Button, Notice } from '../../../common/ui';
import { MembershipContext } from '../../../stores/membership';
import type { Identity } from '../../../stores/sessionStore';
import { useLiveMembership } from '../hooks/useLiveMembership';
import { LaunchScreen } from '../screens/LaunchScreen';
import { endSession } from '../services/session';
import { EntranceLayout } from './EntranceLayout';

interface Props {
  identity: Identity;
  children: ReactNode;
}

/** Shows its children once the user and the organisation are known. */
export function MembershipGate({ identity, children }: Props): ReactElement {
  const { data, error, refetch } = useLiveMembership(identity);
  if (data) return <MembershipContext value={data}>{children}</MembershipContext>;
  if (!error) return <LaunchScreen />;
  return (
    <EntranceLayout title="Your storefront did not load">
      <Notice mood="danger" message={error.message} />
      <Button label="Retry" onPress={refetch} />
      <Button label="Sign out" look="outline" onPress={() => void endSession()} />
    </EntranceLayout>
  );
}
