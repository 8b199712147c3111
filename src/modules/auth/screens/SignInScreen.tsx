import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import * as z from 'zod';
import { emailField } from '../../../../domain/fields';
import { useFields } from '../../../common/hooks/useFields';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Notice, PasswordField } from '../../../common/ui';
import { useSessionStore } from '../../../stores/sessionStore';
import { EmailField } from '../components/EmailField';
import { EntranceLayout } from '../components/EntranceLayout';
import { signIn } from '../services/session';

const signInSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen(): ReactElement {
  const screens = useScreens();
  const passwordBox = useRef<TextInput>(null);
  const fields = useFields(signInSchema, { email: '', password: '' });
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn, gcTime: 0 });
  const reason = useSessionStore(({ session }) =>
    session.status === 'signedOut' ? session.reason : null,
  );
  const submit = (): void => fields.check(values => isPending || mutate(values));
  // Anything else in the box may be a mistyped password, which must stay out of the address.
  const askForLink = (): void =>
    screens.open('ForgotPassword', { email: emailField.safeParse(fields.values.email).data });

  return (
    <EntranceLayout title="Sign in" lead="Use the email address that your company invited.">
      <EmailField
        {...fields.bind('email')}
        enterKeyHint="next"
        onEnter={fields.values.password ? submit : () => passwordBox.current?.focus()}
      />
      <PasswordField
        ref={passwordBox}
        label="Password"
        {...fields.bind('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onEnter={submit}
      />
      <Notice mood="danger" message={error?.message ?? reason} />
      <Button label={error?.retryable ? 'Retry' : 'Sign in'} pending={isPending} onPress={submit} />
      <Button label="Forgot password" look="quiet" onPress={askForLink} />
    </EntranceLayout>
  );
}
