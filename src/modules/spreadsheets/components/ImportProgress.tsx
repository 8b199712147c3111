import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import type { ImportRun } from '../../../../domain/spreadsheets/imports';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, IconTile, Loaded, Panel, ProgressBar, Row, Txt } from '../../../common/ui';
import { UnlessStopped } from '../../jobs/components/UnlessStopped';
import { useJob } from '../../jobs/hooks/useJob';
import { useImportRun, useRefusedRows } from '../hooks/useImports';
import { importParamsOf } from '../services/importParams';
import { describeCounts } from './outcomeWords';
import { PostponedImports } from './PostponedImports';
import { RefusedRowsButton } from './RefusedRowsButton';
import { RowReportList } from './RowReportList';

function UnderWay({ run: { id, done, total } }: { run: ImportRun }): ReactElement {
  return (
    <Column gap="sm">
      <ProgressBar label="Import" share={done / total} />
      <Txt kind="small">
        {formatCount(done)} of {countOf(total, 'row')} done
      </Txt>
      <UnlessStopped
        job={useJob(id).data}
        outcome="The import stopped, and the rows done so far are saved"
        retryLabel="Carry on"
      >
        <Txt ink="quiet">You can leave this screen. The import carries on.</Txt>
      </UnlessStopped>
    </Column>
  );
}

function RefusedRows({ run }: { run: ImportRun }): ReactElement {
  return (
    <Loaded from={useRefusedRows(run)} skeleton={{ rows: 3, height: 64 }}>
      {rows => (
        <RowReportList
          rows={rows}
          header={
            <Row wrap>
              <Txt ink="quiet">Correct these rows and import the file again.</Txt>
              <RefusedRowsButton rows={rows} />
            </Row>
          }
        />
      )}
    </Loaded>
  );
}

function Progress({ run }: { run: ImportRun }): ReactElement {
  const { back, setParams } = useScreens();
  const finished = run.done === run.total;
  return (
    <>
      <Panel gap="md">
        <Row>
          <IconTile
            icon={finished ? CircleCheck : FileSpreadsheet}
            mood={finished ? 'good' : 'brand'}
          />
          <Column gap="none" grow role="status">
            <Txt kind="heading">{finished ? 'Import finished' : 'Importing'}</Txt>
            <Txt kind="small">{dotted(run.fileName, describeCounts(run.counts))}</Txt>
          </Column>
        </Row>
        {finished ? (
          <Row wrap gap="sm">
            <Button label="Done" onPress={back} />
            <Button
              label="Another file"
              look="outline"
              onPress={() => setParams(importParamsOf({ kind: run.request.kind }))}
            />
          </Row>
        ) : (
          <UnderWay run={run} />
        )}
      </Panel>
      {finished && <PostponedImports />}
      {finished && run.counts.refused > 0 && <RefusedRows run={run} />}
    </>
  );
}

export function ImportProgress({ importId }: { importId: string }): ReactElement {
  return (
    <Loaded from={useImportRun(importId)} skeleton={{ rows: 1, height: 150 }}>
      {run => <Progress run={run} />}
    </Loaded>
  );
}
