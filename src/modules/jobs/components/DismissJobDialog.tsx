import type { ReactElement } from 'react';
import { dismissJobCall, type Job } from '../../../../domain/jobs/job';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, Txt } from '../../../common/ui';

export function DismissJobDialog({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement {
  const form = useCallForm(dismissJobCall, { jobId: job.id }, () => {
    announce('The job was dismissed');
    onClose();
  });
  return (
    <FormDialog
      title="Dismiss this job?"
      submitLabel="Dismiss"
      destructive
      width={440}
      form={form}
      onClose={onClose}
    >
      <Txt kind="strong">{job.title}</Txt>
      <Txt>It stays unfinished and leaves this list. What it has already done is kept.</Txt>
    </FormDialog>
  );
}
