import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  PAPER_NAMES,
  startPaperworkCall,
  type Paperwork,
} from '../../../../domain/fulfilment/contracts';
import { needsRetry, retryJobCall } from '../../../../domain/jobs/job';
import { useCall } from '../../../common/hooks/useCall';
import { useNow } from '../../../common/hooks/useNow';
import {
  Button,
  Column,
  Dialog,
  FieldError,
  IconTile,
  ListRow,
  Notice,
  ProgressBar,
  Txt,
} from '../../../common/ui';
import { useDownload } from '../../personalisation/hooks/usePrintFiles';
import { usePaperwork } from '../hooks/useDesk';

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

function MadeFile({
  file,
  isOnly,
}: {
  file: Paperwork['files'][number];
  isOnly: boolean;
}): ReactElement {
  const { start, progress, problem } = useDownload(() => file.fileId);
  useEffect(() => {
    if (isOnly) start();
  }, [isOnly, start]);
  return (
    <ListRow
      title={file.name}
      before={<IconTile icon={FileText} />}
      after={
        <Button
          label="Download"
          icon={Download}
          look="soft"
          small
          online
          pending={progress !== null}
          onPress={start}
        />
      }
    >
      <FieldError message={problem} />
    </ListRow>
  );
}

function MadeFiles({ jobId }: { jobId: string }): ReactElement {
  const { data: job, error, refetch } = usePaperwork(jobId);
  const now = useNow();
  const retry = useCall(retryJobCall);
  if (!job)
    return error ? (
      <Failure message={error.message} onRetry={() => void refetch()} />
    ) : (
      <Making share={0} />
    );

  const { files } = job.state;
  const finished = job.status === 'done';
  const stopped = needsRetry(job, now);
  return (
    <Column gap="none">
      {files.map(file => (
        <MadeFile key={file.fileId} file={file} isOnly={finished && files.length === 1} />
      ))}
      {finished && files.length === 0 && (
        <Notice
          mood="info"
          message="These orders were shipped or cancelled meanwhile, so there is nothing to print."
        />
      )}
      {stopped && (
        <Failure
          message={retry.refusal?.message ?? job.error ?? 'It stopped without finishing'}
          onRetry={() => retry.send({ jobId })}
        />
      )}
      {!finished && !stopped && <Making share={job.progress.done / job.progress.total} />}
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
