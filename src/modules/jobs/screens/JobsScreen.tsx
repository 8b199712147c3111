import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Page, PagedList, Panel, StateMessage } from '../../../common/ui';
import { JobRow } from '../components/JobRow';
import { useUnfinishedJobs } from '../hooks/useUnfinishedJobs';

export function JobsScreen(): ReactElement {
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
          {job => <JobRow key={job.id} job={job} />}
        </PagedList>
      </Panel>
    </Page>
  );
}
