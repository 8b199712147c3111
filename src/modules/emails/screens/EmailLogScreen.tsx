import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { EMAIL_STATUS_NAMES, emailTitle, type EmailLog } from '../../../../domain/emails/emailLog';
import { dotted } from '../../../../domain/words';
import { Chips, EditorPage, ListRow, optionsOf, Row } from '../../../common/ui';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { EmailDialog } from '../components/EmailDialog';
import { EmailStatusPill } from '../components/EmailStatusPill';
import { useEmailLog } from '../hooks/useEmailLog';

const STATUSES = [{ value: null, label: 'All' }, ...optionsOf(EMAIL_STATUS_NAMES)];

export function EmailLogScreen(): ReactElement {
  const [status, setStatus] = useState<EmailLog['status'] | null>(null);
  const when = useInstantWords();
  return (
    <EditorPage
      title="Email log"
      searchLabel="Search by person, address or order"
      filters={
        <Chips label="Status" scrolls options={STATUSES} value={status} onChange={setStatus} />
      }
      useRows={function useRows(search) {
        return useEmailLog(status, search);
      }}
      row={(email, open) => (
        <ListRow
          title={emailTitle(email)}
          subtitle={dotted(when(email.createdAt), email.userName, email.to)}
          after={
            <Row>
              <EmailStatusPill status={email.status} />
            </Row>
          }
          onPress={open}
        />
      )}
      editor={(email, close) => email && <EmailDialog listed={email} onClose={close} />}
      empty={{
        icon: Mail,
        title: status ? `No ${status} emails` : 'No emails yet',
        advice: 'Invitations, confirmations and alerts are listed here as they go out.',
      }}
    />
  );
}
