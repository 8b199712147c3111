import { useState, type ReactElement } from 'react';
import { requestPasswordResetCall } from '../../../../domain/auth/contracts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { Button, Notice } from '../../../common/ui';
import { EmailField } from './EmailField';

export function ResetRequestForm({ email = '' }: { email?: string }): ReactElement {
  const [askedFor, setAskedFor] = useState<string | null>(null);
  const form = useCallForm(requestPasswordResetCall, { email }, (_result, sent) =>
    setAskedFor(sent.email),
  );
  const asked = askedFor === form.values.email && !form.pending && !form.problem;
  return (
    <>
      <EmailField {...form.bind('email')} enterKeyHint="send" onEnter={form.submit} />
      <Notice mood="danger" message={form.problem} />
      {asked && (
        <Notice
          mood="good"
          message="If this address has an account, a link is on its way. It works for an hour."
        />
      )}
      <Button
        label={asked ? 'Send another link' : 'Send me a link'}
        online
        pending={form.pending}
        onPress={form.submit}
      />
    </>
  );
}
