import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { needsRetry, retryJobCall, type Job } from '../../../../domain/jobs/job';
import { countOf } from '../../../../domain/words';
import { useNow } from '../../../common/hooks/useNow';
import { BatchDialog, Button, FieldError, Txt } from '../../../common/ui';
import { useEveryUnfinishedJob, useUnfinishedJobs } from '../hooks/useUnfinishedJobs';

const MOST_AT_ONCE = 500;

/** One outage of the mail server can fail hundreds of jobs. */
export function RetryAllButton(): ReactElement {
  const now = useNow();
  const [asked, setAsked] = useState(false);
  const listed = useUnfinishedJobs().pages.data?.rows ?? [];
  const every = useEveryUnfinishedJob(asked);
  const isStuck = (job: Job): boolean => needsRetry(job, now);
  const stuck = every.data?.filter(isStuck).slice(0, MOST_AT_ONCE);
  return (
    <>
      <FieldError message={every.error?.message} />
      {listed.filter(isStuck).length > 1 && (
        <Button
          label="Retry all"
          icon={RefreshCw}
          online
          pending={every.isFetching}
          onPress={() => (asked ? void every.refetch() : setAsked(true))}
        />
      )}
      {stuck && !every.isFetching && (
        <BatchDialog
          title={`Retry ${countOf(stuck.length, 'job')}`}
          submitLabel="Retry"
          contract={retryJobCall}
          tasks={stuck.map(({ id, title }) => ({ id, title, input: { jobId: id } }))}
          describe={() => 'Under way'}
          onClose={() => setAsked(false)}
        >
          <Txt ink="quiet">Each carries on from where it stopped.</Txt>
        </BatchDialog>
      )}
    </>
  );
}
