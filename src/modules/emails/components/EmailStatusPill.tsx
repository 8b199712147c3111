import type { ReactElement } from 'react';
import { EMAIL_STATUS_NAMES, type EmailLog } from '../../../../domain/emails/emailLog';
import { Pill } from '../../../common/ui';

const MOODS = { queued: 'caution', sent: 'good', failed: 'danger' } as const;

export function EmailStatusPill({ status }: Pick<EmailLog, 'status'>): ReactElement {
  return <Pill label={EMAIL_STATUS_NAMES[status]} mood={MOODS[status]} />;
}
