import sortBy from 'lodash/sortBy';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { needsRetry, retryJobCall } from '../../../../domain/jobs/job';
import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { SPENDING_STATUSES } from '../../../../domain/orders/status';
import type { PrintFile, PrintPart } from '../../../../domain/personalisation/printFile';
import { describePart, printInstruction } from '../../../../domain/personalisation/printWords';
import { dotted, formatCount } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { useNow } from '../../../common/hooks/useNow';
import { Button, Column, FieldError, Loaded, ProgressBar, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, makeStyles, space } from '../../../theme';
import { useDownload, usePrintFiles, usePrintJob } from '../hooks/usePrintFiles';

interface PartProps {
  line: OrderLine;
  file: PrintFile;
  part: PrintPart;
}

function Part({ line, file, part }: PartProps): ReactElement {
  const { start, progress, problem } = useDownload(() => part.fileId);
  return (
    <Column gap="xs">
      <Row>
        <Column gap="none" grow>
          <Txt kind="control" numberOfLines={2}>
            {part.name}
          </Txt>
          <Txt kind="small">{dotted(printInstruction(file, line), describePart(file, part))}</Txt>
        </Column>
        <Button
          label="Download"
          icon={Download}
          look="soft"
          small
          online
          pending={progress !== null}
          onPress={start}
        />
      </Row>
      {progress ? <ProgressBar label="Downloading" share={progress} /> : null}
      <FieldError message={problem} />
    </Column>
  );
}

function Unfinished({ file }: { file: PrintFile }): ReactElement {
  const job = usePrintJob(file).data;
  const now = useNow();
  const retry = useCall(retryJobCall);
  const what = file.sheet ? `the print file for ${file.sheet}` : 'the print file';
  const done = file.parts.at(-1)?.lastPiece ?? 0;

  if (job && needsRetry(job, now)) {
    const reason = retry.refusal?.message ?? job.error ?? 'It stopped without finishing';
    return (
      <Row>
        <Column grow>
          <FieldError message={`Could not make ${what}. ${reason}`} />
        </Column>
        <Button
          label="Retry"
          icon={RefreshCw}
          look="soft"
          small
          online
          pending={retry.pending}
          onPress={() => retry.send({ jobId: job.id })}
        />
      </Row>
    );
  }
  const count = file.pieces > 1 && `${formatCount(done)} of ${formatCount(file.pieces)}`;
  return (
    <Column gap="xs">
      <Txt kind="small">{dotted(`Making ${what}`, count)}</Txt>
      <ProgressBar label={`Making ${what}`} share={done / file.pieces} />
    </Column>
  );
}

interface Props {
  order: Order;
  line: OrderLine;
}

function FilesOfLine({ order, line }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column
      gap="sm"
      role="group"
      aria-label={`Print files of ${line.itemName}`}
      style={styles.tray}
    >
      <Loaded from={usePrintFiles(order.id)} skeleton={{ rows: 1, height: 44 }}>
        {all => {
          const files = all.filter(file => file.lineId === line.id);
          if (files.length === 0) return <Txt kind="small">Starting the print file</Txt>;
          return sortBy(files, file => file.createdAt).flatMap(file => [
            ...file.parts.map(part => (
              <Part key={part.fileId} line={line} file={file} part={part} />
            )),
            !file.complete && <Unfinished key={file.id} file={file} />,
          ]);
        }}
      </Loaded>
    </Column>
  );
}

/** Shown to admins, for a personalised line of an order that is approved and still stands. */
export function PrintFiles({ order, line }: Props): ReactElement | null {
  const { role } = useMembership().user;
  if (role !== 'admin' || !line.artwork || !SPENDING_STATUSES.includes(order.status)) return null;
  return <FilesOfLine order={order} line={line} />;
}

const useStyles = makeStyles(theme => ({
  tray: {
    marginBottom: space.ms,
    paddingVertical: space.sm,
    paddingHorizontal: space.ms,
    borderRadius: corner.md,
    backgroundColor: theme.page,
  },
}));
