import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { EditorPage } from '../../../common/ui';
import { DismissJobDialog } from '../components/DismissJobDialog';
import { JobRow } from '../components/JobRow';
import { RetryAllButton } from '../components/RetryAllButton';
import { useUnfinishedJobs } from '../hooks/useUnfinishedJobs';

export function JobsScreen(): ReactElement {
  return (
    <EditorPage
      title="Background jobs"
      searchLabel="Search unfinished jobs"
      actions={<RetryAllButton />}
      useRows={useUnfinishedJobs}
      // The key stops a recycled row from showing another job's retry.
      row={(job, open) => <JobRow key={job.id} job={job} onDismiss={open} />}
      editor={(job, close) => job && <DismissJobDialog job={job} onClose={close} />}
      empty={{
        icon: CircleCheck,
        title: 'Everything has finished',
        advice:
          'An email, payment, import or print file that fails or stalls waits here for you to retry it.',
      }}
    />
  );
}
