import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { leaveOutRowsCall, type RunCheck } from '../../../../domain/personalisation/contracts';
import type { DataRun, FailingRow } from '../../../../domain/personalisation/dataRun';
import { countOf, formatCount } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import {
  Button,
  Column,
  Dialog,
  FieldError,
  IconTile,
  List,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  Txt,
} from '../../../common/ui';
import type { CheckedRun } from '../hooks/useDataRun';

const LISTED_IN_PLACE = 3;

interface Actions {
  onShowRow: (index: number) => void;
  onRun: (run: DataRun) => void;
}

function FailingRows({ run, failing, onShowRow, onRun }: RunCheck & Actions): ReactElement {
  const [showingAll, setShowingAll] = useState(false);
  const leaveOut = useCall(leaveOutRowsCall, { onDone: onRun });
  const rowOf = ({ index, label, reasons }: FailingRow): ReactElement => (
    <ListRow
      key={index}
      title={label}
      onPress={() => {
        setShowingAll(false);
        onShowRow(index);
      }}
    >
      <Txt kind="small">{reasons.join('\n')}</Txt>
    </ListRow>
  );

  return (
    <Column gap="sm">
      <View>{failing.slice(0, LISTED_IN_PLACE).map(rowOf)}</View>
      {failing.length > LISTED_IN_PLACE && (
        <Button
          label={`See all ${formatCount(failing.length)}`}
          look="quiet"
          onPress={() => setShowingAll(true)}
        />
      )}
      {failing.length < run.rowCount && (
        <Button
          label={`Leave out ${countOf(failing.length, 'row')}`}
          look="soft"
          online
          pending={leaveOut.pending}
          onPress={() => leaveOut.send({ dataRunId: run.id, rows: failing.map(row => row.index) })}
        />
      )}
      <FieldError message={leaveOut.refusal?.message} />
      {showingAll && (
        <Dialog title="Rows that cannot be printed" holdsList onClose={() => setShowingAll(false)}>
          <Column grow>
            <List data={failing} renderItem={({ item }) => <>{rowOf(item)}</>} />
          </Column>
        </Dialog>
      )}
    </Column>
  );
}

/** How the check of a line's rows is going, and what it found. */
export function RunReport({ check, ...actions }: Actions & { check: CheckedRun }): ReactElement {
  const { data, error, finished, failure, refetch } = check;
  return (
    <Column gap="ms">
      {data && (
        <Row>
          <IconTile icon={Table} />
          <Column gap="none" grow>
            <Txt kind="strong" numberOfLines={1}>
              {data.run.name}
            </Txt>
            <Txt kind="small">{countOf(data.run.rowCount, 'row')}</Txt>
          </Column>
        </Row>
      )}
      <Notice
        mood="danger"
        message={error?.message}
        action={error?.retryable && <Button label="Retry" look="outline" small onPress={refetch} />}
      />
      {!finished && !error && (
        <Column gap="xs">
          <ProgressBar label="Checking rows" share={data ? data.nextRow / data.run.rowCount : 0} />
          <Txt kind="small">Checking every row</Txt>
        </Column>
      )}
      {finished && (
        <Notice
          mood={failure ? 'caution' : 'good'}
          message={failure ?? 'Every row is ready to print'}
        />
      )}
      {data && finished && failure !== null && <FailingRows {...data} {...actions} />}
    </Column>
  );
}
