import { use, useEffect, type ReactElement } from 'react';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Notice } from '../../../common/ui';
import { MembershipContext } from '../../../stores/membership';
import { EntranceLayout } from '../components/EntranceLayout';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { ResetRequestForm } from '../components/ResetRequestForm';
import { usePasswordLink } from '../hooks/usePasswordLink';
import { LaunchScreen } from './LaunchScreen';

/** Where an invitation or a reset link leads, whether or not someone is signed in. */
export function SetPasswordScreen({ token }: ScreenParams['SetPassword']): ReactElement {
  const screens = useScreens();
  const signedIn = use(MembershipContext)?.user;
  const { stage, holder, enter } = usePasswordLink(token);
  const exit = signedIn ? 'Home' : 'SignIn';
  useEffect(() => {
    if (stage === 'finished') screens.open(exit);
  }, [stage, screens, exit]);

  const leave = (
    <Button
      label={signedIn ? `Continue as ${signedIn.displayName}` : 'Back to sign in'}
      look="outline"
      onPress={() => screens.open(exit)}
    />
  );

  if (stage !== 'open' || holder.isPending) return <LaunchScreen />;
  if (holder.error?.code === 'notFound') {
    return (
      <EntranceLayout title="Ask for a new link" lead={`${holder.error.message}.`}>
        <ResetRequestForm />
        {leave}
      </EntranceLayout>
    );
  }
  if (!holder.data) {
    return (
      <EntranceLayout title="Your link did not open">
        <Notice mood="danger" message={holder.error?.message} />
        <Button label="Retry" onPress={() => void holder.refetch()} />
        {leave}
      </EntranceLayout>
    );
  }

  const { email, organisationName, invited } = holder.data;
  return (
    <EntranceLayout
      title={invited ? `Join ${organisationName}` : 'Set a new password'}
      lead={invited ? 'Choose the password that you will sign in with.' : organisationName}
    >
      {signedIn && signedIn.email !== email && (
        <Notice
          mood="info"
          message={`${signedIn.displayName} is signed in on this device, and will be signed out.`}
        />
      )}
      <NewPasswordForm
        key={token}
        token={token}
        email={email}
        onSet={password => void enter(email, password)}
      />
      {leave}
    </EntranceLayout>
  );
}
