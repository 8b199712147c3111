import { useState, type ReactElement } from 'react';
import { startImportCall } from '../../../../domain/spreadsheets/contracts';
import {
  countOutcomes,
  type ImportPreview,
  type ImportRequest,
  type OutcomeCounts,
  type RowOutcome,
} from '../../../../domain/spreadsheets/imports';
import { countOf } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, Loaded, Notice, Row, Txt } from '../../../common/ui';
import { useImportPreview } from '../hooks/useImports';
import { importParamsOf } from '../services/importParams';
import { ColumnsPanel } from './ColumnsPanel';
import { DecimalMarkQuestion } from './DecimalMarkQuestion';
import { OutcomeFilter } from './OutcomeFilter';
import { RefusedRowsButton } from './RefusedRowsButton';
import { RowReportList } from './RowReportList';

interface Props {
  request: ImportRequest;
  preview: ImportPreview;
  refreshing: boolean;
  refresh: () => unknown;
}

function outlook({ created, changed, unchanged, refused }: OutcomeCounts): string {
  if (created + changed + unchanged === 0) return 'No row can be imported yet.';
  if (created + changed === 0) return 'There is nothing to create or change.';
  const leftOut = refused > 0 ? ` ${countOf(refused, 'refused row')} will be left out.` : '';
  return `Nothing is saved until you import.${leftOut}`;
}

function Review({ request, preview, refreshing, refresh }: Props): ReactElement {
  const { setParams } = useScreens();
  const { narrow } = useLayout();
  const [chosen, setChosen] = useState<RowOutcome | null>(null);
  const afresh = importParamsOf({ kind: request.kind });
  const start = useCall(startImportCall, {
    onDone: ({ importId }) => setParams({ ...afresh, importId }),
    onRefused: refusal => refusal.code === 'stale' && refresh(),
  });
  const revise = (choices: Partial<ImportRequest>): void => {
    start.clearRefusal();
    setParams(importParamsOf({ ...request, ...choices }));
  };

  const { fileName, ambiguousNumber, fingerprint } = preview;
  const counts = countOutcomes(preview.rows);
  const toWrite = counts.created + counts.changed;
  const only = chosen && counts[chosen] > 0 ? chosen : null;
  const rows = only ? preview.rows.filter(row => row.outcome === only) : preview.rows;

  const header = (
    <Column gap="ms">
      <Txt kind="heading" role="heading" aria-level={2} numberOfLines={2}>
        Preview of {fileName}
      </Txt>
      <ColumnsPanel preview={preview} onChange={match => revise({ match })} />
      {ambiguousNumber !== null && (
        <DecimalMarkQuestion
          number={ambiguousNumber}
          value={request.decimalMark}
          onChange={decimalMark => revise({ decimalMark })}
        />
      )}
      <OutcomeFilter counts={counts} value={only} onChange={setChosen} />
      <Notice mood="info" message={preview.consequence} />
      <Notice mood="caution" message={preview.unfinished} />
      {only === 'refused' && (
        <Row>
          <RefusedRowsButton rows={rows} />
        </Row>
      )}
    </Column>
  );
  const status = (
    <Txt kind="small" role="status" grow={!narrow}>
      {refreshing ? 'Checking the rows again…' : outlook(counts)}
    </Txt>
  );

  return (
    <Column grow gap="ms">
      <RowReportList rows={rows} header={header} />
      <Notice mood="danger" message={start.refusal?.message} />
      {narrow && status}
      <Row gap="sm">
        {!narrow && status}
        <Button label="Another file" look="outline" onPress={() => setParams(afresh)} />
        <Button
          label={toWrite > 0 ? `Import ${countOf(toWrite, 'row')}` : 'Import'}
          online
          grow={narrow}
          disabled={toWrite === 0}
          pending={start.pending || refreshing}
          onPress={() => start.send({ ...request, fingerprint })}
        />
      </Row>
    </Column>
  );
}

/** Shows what a file would do, row by row, before anything is written. */
export function ImportReview({ request }: { request: ImportRequest }): ReactElement {
  const query = useImportPreview(request);
  return (
    <Loaded from={query} skeleton={{ rows: 5, height: 80 }}>
      {preview => (
        <Review
          request={request}
          preview={preview}
          refreshing={query.isFetching}
          refresh={query.refetch}
        />
      )}
    </Loaded>
  );
}
