import { useMemo, useState, type ReactElement } from 'react';
import { breakdownSheet } from '../../../../domain/reports/exports';
import { formatRange } from '../../../../domain/reports/range';
import { DIMENSION_NAMES, type Dimension } from '../../../../domain/reports/totals';
import {
  MEASURE_NAMES,
  measureOf,
  MEASURES,
  rankedBy,
  type UsageRow,
} from '../../../../domain/reports/usage';
import { fold } from '../../../../domain/records';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, NoMatches, Page, SearchBox } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ExportOnceLoaded } from '../components/ExportOnceLoaded';
import { FigureTable } from '../components/FigureTable';
import type { TableColumn } from '../components/TableRow';
import { NothingOrdered } from '../components/NothingOrdered';
import { useRange, useUsage } from '../hooks/useReports';
import { changeWords, formatMeasure } from '../services/figureWords';
import { reportParamsSchema } from '../services/reportParams';

function usageColumns(by: Dimension, currency: string, compared: boolean): TableColumn<UsageRow>[] {
  return [
    { title: DIMENSION_NAMES[by], weight: 5, cell: row => ({ text: row.name }) },
    ...MEASURES.map(measure => ({
      title: MEASURE_NAMES[measure],
      weight: 2,
      figures: true,
      cell: (row: UsageRow) => ({
        text: formatMeasure(measureOf(row.current, measure), measure, currency),
        note: compared ? changeWords(row, measure) : undefined,
      }),
    })),
  ];
}

/** Every item, department or location that was ordered in the range or the period before. */
export function UsageTableScreen(given: ScreenParams['UsageTable']): ReactElement {
  const { by, measure, ...choice } = reportParamsSchema.parse(given);
  const { organisation } = useMembership();
  const { open } = useScreens();
  const [search, setSearch] = useState('');
  const range = useRange(choice);
  const usage = useUsage(range);

  const all = usage.data?.by[by];
  const ranked = useMemo(
    () => all && rankedBy(all, measure).map(row => ({ ...row, folded: fold(row.name) })),
    [all, measure],
  );
  const compared = Boolean(usage.data?.previous.orders);
  const wanted = fold(search);
  const rows = ranked?.filter(row => row.folded.includes(wanted));

  return (
    <Page
      title={`Usage by ${by}`}
      subtitle={formatRange(range) + (compared ? ', against the period before' : '')}
      back
      actions={
        <ExportOnceLoaded
          data={rows}
          table={shown => breakdownSheet(by, range, shown, organisation)}
        />
      }
    >
      <SearchBox label={`Search ${by}s`} value={search} onChange={setSearch} />
      <Loaded from={{ ...usage, data: rows }} skeleton={{ rows: 8, height: 60 }}>
        {shown => (
          <FigureTable
            label={`Usage by ${by}`}
            rows={shown}
            columns={usageColumns(by, organisation.currency, compared)}
            onPress={({ id, name }) => open('OrdersBehind', { ...range, by, id, name })}
            empty={wanted ? <NoMatches onClear={() => setSearch('')} /> : <NothingOrdered />}
          />
        )}
      </Loaded>
    </Page>
  );
}
