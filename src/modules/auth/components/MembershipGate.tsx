import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '../../../common/api/connection';
import { useElapsed } from '../../../common/hooks/useElapsed';
import { COPY_READ_MS } from '../../../common/offline/queryCopy';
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
  const online = useOnline();
  const stranded = useElapsed(3 * COPY_READ_MS) && !online;
  if (data) return <MembershipContext value={data}>{children}</MembershipContext>;
  const problem = stranded ? 'Connect once to put it on this device' : error?.message;
  if (!problem) return <LaunchScreen />;
  return (
    <EntranceLayout title="Your storefront did not load">
      <Notice mood="danger" message={problem} />
      <Button label="Retry" onPress={refetch} />
      <Button label="Sign out" look="outline" onPress={() => void endSession()} />
    </EntranceLayout>
  );
}
