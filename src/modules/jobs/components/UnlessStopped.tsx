import type { ReactNode } from 'react';
import { needsRetry, retryJobCall, type Job } from '../../../../domain/jobs/job';
import { useCall } from '../../../common/hooks/useCall';
import { useNow } from '../../../common/hooks/useNow';
import { Button, Notice } from '../../../common/ui';

interface Props {
  job: Job | null | undefined;
  /** The sentence before the reason: "Could not make the print file". */
  outcome: string;
  retryLabel?: string;
  children: ReactNode;
}

/** Shows its children, or in their place why a job stopped, with a button that carries it on. */
export function UnlessStopped({ job, outcome, retryLabel = 'Retry', children }: Props): ReactNode {
  const now = useNow();
  const { send, pending, refusal } = useCall(retryJobCall);
  if (!job || !needsRetry(job, now)) return children;
  const retry = (): void => send({ jobId: job.id });
  return (
    <Notice
      mood="danger"
      message={`${outcome}. ${refusal?.message ?? job.error ?? 'It stopped without finishing'}`}
      action={
        <Button label={retryLabel} look="outline" small online pending={pending} onPress={retry} />
      }
    />
  );
}
