import type { ReactElement } from 'react';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button } from '../../../common/ui';
import { EntranceLayout } from '../components/EntranceLayout';
import { ResetRequestForm } from '../components/ResetRequestForm';

export function ForgotPasswordScreen({ email }: ScreenParams['ForgotPassword']): ReactElement {
  const screens = useScreens();
  return (
    <EntranceLayout title="Forgot password" lead="We will email you a link to set a new one.">
      <ResetRequestForm email={email} />
      <Button label="Back to sign in" look="outline" onPress={() => screens.open('SignIn')} />
    </EntranceLayout>
  );
}
