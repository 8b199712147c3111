import { useState, type ComponentType, type ReactElement } from 'react';
import { useOnline } from '../../../common/api/connection';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Chips, optionsOf, Page, Pill } from '../../../common/ui';
import { ActivityExport, ActivityView } from '../components/ActivityView';
import { BudgetsExport, BudgetsView } from '../components/BudgetsView';
import { RangeButton, RangeDialog } from '../components/RangePicker';
import { StockExport, StockView } from '../components/StockView';
import { TrackingExport, TrackingView } from '../components/TrackingView';
import { UsageExport, UsageView } from '../components/UsageView';
import { useRange } from '../hooks/useReports';
import {
  reportParamsSchema,
  VIEW_NAMES,
  type ReportParams,
  type ViewProps,
} from '../services/reportParams';

const VIEWS: Record<ReportParams['view'], Record<'Body' | 'Export', ComponentType<ViewProps>>> = {
  usage: { Body: UsageView, Export: UsageExport },
  tracking: { Body: TrackingView, Export: TrackingExport },
  budgets: { Body: BudgetsView, Export: BudgetsExport },
  stock: { Body: StockView, Export: StockExport },
  activity: { Body: ActivityView, Export: ActivityExport },
};

/** The others show how things stand now. */
function followsDates({ view, tracked }: ReportParams): boolean {
  if (view === 'tracking') return tracked === 'orders' || tracked === 'shipments';
  return view === 'usage' || view === 'activity';
}

export function LiveReportsScreen(given: ScreenParams['Reports']): ReactElement {
  const params = reportParamsSchema.parse(given);
  const range = useRange(params);
  const { setParams } = useScreens();
  const { narrow } = useLayout();
  const [choosing, setChoosing] = useState(false);
  const { Body, Export } = VIEWS[params.view];
  const dates = followsDates(params) && (
    <RangeButton range={range} onPress={() => setChoosing(true)} />
  );
  return (
    <Page
      title="Reports"
      badge={useOnline() ? <Pill label="● Live" mood="good" /> : <Pill label="Paused" />}
      actions={
        <>
          {!narrow && dates}
          <Export {...params} range={range} />
        </>
      }
    >
      <Chips
        label="Report"
        scrolls
        options={optionsOf(VIEW_NAMES)}
        value={params.view}
        onChange={view => setParams({ view })}
      />
      {narrow && dates}
      <Body {...params} range={range} />
      {choosing && (
        <RangeDialog range={range} preset={params.preset} onClose={() => setChoosing(false)} />
      )}
    </Page>
  );
}
