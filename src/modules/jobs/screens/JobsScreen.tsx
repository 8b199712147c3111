import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import type { Job } from '../../../../domain/jobs/job';
import { Page, PagedList, Panel, StateMessage } from '../../../common/ui';
import { DismissJobDialog } from '../components/DismissJobDialog';
import { JobRow } from '../components/JobRow';
import { useUnfinishedJobs } from '../hooks/useUnfinishedJobs';

export function JobsScreen(): ReactElement {
  const [dismissing, setDismissing] = useState<Job | null>(null);
  return (
    <Page back title="Background jobs" subtitle="A retried job carries on from where it stopped.">
      <Panel grow title="Unfinished">
        <PagedList
          list={useUnfinishedJobs()}
          empty={
            <StateMessage
              icon={CircleCheck}
              mood="good"
              title="Everything has finished"
              advice="An email, payment, import or print file that fails or stalls waits here for you to retry it."
            />
          }
        >
          {/* The key stops a recycled row from showing another job's retry. */}
          {job => <JobRow key={job.id} job={job} onDismiss={() => setDismissing(job)} />}
        </PagedList>
      </Panel>
      {dismissing && <DismissJobDialog job={dismissing} onClose={() => setDismissing(null)} />}
    </Page>
  );
}
