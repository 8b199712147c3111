import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  canResend,
  emailTitle,
  resendEmailCall,
  type EmailLog,
} from '../../../../domain/emails/emailLog';
import { dotted } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { announce, Button, Dialog, ListRow, Notice, Row } from '../../../common/ui';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { useCurrentEmail } from '../hooks/useEmailLog';
import { EmailStatusPill } from './EmailStatusPill';

export function EmailDialog({
  listed,
  onClose,
}: {
  listed: EmailLog;
  onClose: () => void;
}): ReactElement {
  const email = useCurrentEmail(listed);
  const when = useInstantWords();
  const resend = useCall(resendEmailCall, {
    onDone: () => {
      announce(`Sending again to ${email.userName}`);
      onClose();
    },
  });
  return (
    <Dialog
      title={emailTitle(email)}
      onClose={onClose}
      footer={
        canResend(email) && (
          <>
            <Notice mood="danger" message={resend.refusal?.message} />
            <Button
              label="Resend"
              icon={Send}
              online
              pending={resend.pending}
              onPress={() => resend.send({ emailId: email.id })}
            />
          </>
        )
      }
    >
      <View>
        <ListRow
          title={`To ${email.userName}`}
          subtitle={email.to}
          after={
            <Row>
              <EmailStatusPill status={email.status} />
            </Row>
          }
        />
        <ListRow title="Queued" subtitle={when(email.createdAt)} />
        {email.failures.map(({ at, reason }, index) => (
          <ListRow
            key={index}
            title={`Attempt ${index + 1} failed`}
            subtitle={dotted(when(at), reason)}
          />
        ))}
        {email.sentAt !== null && (
          <ListRow title="Accepted by the mail server" subtitle={when(email.sentAt)} />
        )}
      </View>
    </Dialog>
  );
}
