import type { ReactElement } from 'react';
import { needsRetry } from '../../../../domain/jobs/job';
import { useNow } from '../../../common/hooks/useNow';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Notice } from '../../../common/ui';
import { useOldestUnfinishedJob } from '../hooks/useUnfinishedJobs';

/** For an admin's Home, since no email can report that emails are failing. */
export function StoppedJobsNotice(): ReactElement | null {
  const { open } = useScreens();
  const now = useNow();
  const job = useOldestUnfinishedJob().data;
  if (!job || !needsRetry(job, now)) return null;
  return (
    <Notice
      mood="caution"
      message={`Some background work did not finish, such as “${job.title}”.`}
      action={<Button label="See jobs" look="outline" small onPress={() => open('Jobs')} />}
    />
  );
}
