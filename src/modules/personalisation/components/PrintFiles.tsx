import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { SPENDING_STATUSES } from '../../../../domain/orders/status';
import { piecesMade, type PrintFile } from '../../../../domain/personalisation/printFile';
import { describePart, printInstruction } from '../../../../domain/personalisation/printWords';
import { dotted, formatCount } from '../../../../domain/words';
import { Column, FileRow, Loaded, ProgressBar, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, makeStyles, space } from '../../../theme';
import { UnlessStopped } from '../../jobs/components/UnlessStopped';
import { useJob } from '../../jobs/hooks/useJob';
import { usePrintFiles } from '../hooks/usePrintFiles';

function Unfinished({ file }: { file: PrintFile }): ReactElement {
  const job = useJob(file.id).data;
  const what = file.sheet ? `the print file for ${file.sheet}` : 'the print file';
  const done = piecesMade(file);
  const count = file.pieces > 1 && `${formatCount(done)} of ${formatCount(file.pieces)}`;
  return (
    <UnlessStopped job={job} outcome={`Could not make ${what}`}>
      <Column gap="xs">
        <Txt kind="small">{dotted(`Making ${what}`, count)}</Txt>
        <ProgressBar label={`Making ${what}`} share={done / file.pieces} />
      </Column>
    </UnlessStopped>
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
              <FileRow
                key={part.fileId}
                file={part}
                detail={dotted(printInstruction(file, line), describePart(file, part))}
              />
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
