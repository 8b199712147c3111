import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  PAPER_NAMES,
  startPaperworkCall,
  type Paperwork,
} from '../../../../domain/fulfilment/contracts';
import { useCall } from '../../../common/hooks/useCall';
import { Button, Column, Dialog, FileRow, Notice, ProgressBar, Txt } from '../../../common/ui';
import { UnlessStopped } from '../../jobs/components/UnlessStopped';
import { useJob } from '../../jobs/hooks/useJob';

function Making({ share }: { share: number }): ReactElement {
  return (
    <Column gap="sm">
      <ProgressBar label="Making the PDF" share={Math.max(share, 0.1)} />
      <Txt kind="small">Making the PDF…</Txt>
    </Column>
  );
}

function Failure({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  return (
    <Notice
      mood="danger"
      message={message}
      action={<Button label="Retry" small online onPress={onRetry} />}
    />
  );
}

function MadeFiles({ jobId }: { jobId: string }): ReactElement {
  const { data: job, error, refetch } = useJob<Paperwork>(jobId);
  if (!job && error) return <Failure message={error.message} onRetry={() => void refetch()} />;
  if (!job) return <Making share={0} />;

  const { files } = job.state;
  const finished = job.status === 'done';
  return (
    <Column gap="sm">
      {files.map(file => (
        <FileRow key={file.fileId} file={file} atOnce={finished && files.length === 1} />
      ))}
      {finished && files.length === 0 && (
        <Notice
          mood="info"
          message="These orders were shipped or cancelled meanwhile, so there is nothing to print."
        />
      )}
      <UnlessStopped job={job} outcome="Could not make the PDF">
        {!finished && <Making share={job.progress.done / job.progress.total} />}
      </UnlessStopped>
    </Column>
  );
}

interface Props extends Omit<Paperwork, 'files'> {
  onClose: () => void;
}

/** Starts as it opens. A run that fits one file is handed over without another tap. */
export function PaperworkDialog({ paper, orderIds, onClose }: Props): ReactElement {
  const [jobId, setJobId] = useState<string | null>(null);
  const { send, refusal } = useCall(startPaperworkCall, {
    onDone: result => setJobId(result.jobId),
  });
  const start = (): void => send({ paper, orderIds });
  const onOpen = useEffectEvent(start);
  useEffect(() => onOpen(), []);

  return (
    <Dialog title={PAPER_NAMES[paper]} onClose={onClose}>
      {jobId !== null && <MadeFiles jobId={jobId} />}
      {jobId === null &&
        (refusal ? <Failure message={refusal.message} onRetry={start} /> : <Making share={0} />)}
    </Dialog>
  );
}
