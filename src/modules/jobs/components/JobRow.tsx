import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { canDismiss, needsRetry, retryJobCall, type Job } from '../../../../domain/jobs/job';
import { dotted, formatCount } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { useNow } from '../../../common/hooks/useNow';
import { announce, Button, FieldError, ListRow, Pill, Txt } from '../../../common/ui';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';

export function JobRow({ job, onDismiss }: { job: Job; onDismiss: () => void }): ReactElement {
  const when = useInstantWords();
  const now = useNow();
  const stuck = needsRetry(job, now);
  const retry = useCall(retryJobCall, { onDone: () => announce('Trying again') });
  const { done, total } = job.progress;
  return (
    <ListRow
      title={job.title}
      subtitle={dotted(
        when(job.createdAt),
        total > 1 && `${formatCount(done)} of ${formatCount(total)} done`,
      )}
      actions={
        <>
          {canDismiss(job, now) && (
            <Button label="Dismiss" look="outline" small online onPress={onDismiss} />
          )}
          {stuck ? (
            <Button
              label="Retry"
              icon={RefreshCw}
              look="soft"
              small
              online
              pending={retry.pending}
              onPress={() => retry.send({ jobId: job.id })}
            />
          ) : (
            <Pill label="Under way" mood="info" />
          )}
        </>
      }
    >
      {stuck && (
        <Txt kind="small" ink={job.status === 'failed' ? 'danger' : 'caution'}>
          {job.status === 'failed'
            ? dotted('Failed', job.error)
            : dotted('Stalled', 'It stopped without finishing')}
        </Txt>
      )}
      <FieldError message={retry.refusal?.message} />
    </ListRow>
  );
}
