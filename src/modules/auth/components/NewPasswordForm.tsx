import type { ReactElement } from 'react';
import { PASSWORD_ADVICE, setPasswordCall } from '../../../../domain/auth/contracts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { Button, Notice, PasswordField } from '../../../common/ui';
import { EmailField } from './EmailField';

interface Props {
  token: string;
  email: string;
  onSet: (password: string) => void;
}

export function NewPasswordForm({ token, email, onSet }: Props): ReactElement {
  const form = useCallForm(setPasswordCall, { token, password: '' }, (_result, { password }) =>
    onSet(password),
  );
  return (
    <>
      {/* A field, so that a password manager saves the password under this address. */}
      <EmailField value={email} onChange={() => {}} editable={false} autoComplete="username" />
      <PasswordField
        label="New password"
        hint={PASSWORD_ADVICE}
        {...form.bind('password')}
        autoComplete="new-password"
        autoFocus
        enterKeyHint="go"
        onEnter={form.submit}
      />
      <Notice mood="danger" message={form.problem} />
      <Button
        label="Set password and sign in"
        online
        pending={form.pending}
        onPress={form.submit}
      />
    </>
  );
}
