import { useState, type ReactElement } from 'react';
import { inviteAgainCall } from '../../../../domain/users/contracts';
import type { User } from '../../../../domain/users/user';
import { useCall } from '../../../common/hooks/useCall';
import { Button, Notice } from '../../../common/ui';

export function PendingInvitation({ user }: { user: User }): ReactElement {
  const [sent, setSent] = useState(false);
  const { send, pending, refusal } = useCall(inviteAgainCall, { onDone: () => setSent(true) });
  if (sent) {
    const message = `A new invitation is on its way to ${user.email}. It replaces the old one.`;
    return <Notice mood="good" message={message} />;
  }
  return (
    <Notice
      mood={refusal ? 'danger' : 'caution'}
      message={refusal?.message ?? 'Invited, but has not set a password yet.'}
      action={
        <Button
          label="Invite again"
          look="outline"
          small
          online
          pending={pending}
          onPress={() => send({ userId: user.id })}
        />
      }
    />
  );
}
