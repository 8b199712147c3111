import Wallet from 'lucide-react-native/icons/wallet';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import { budgetSheet } from '../../../../domain/reports/exports';
import type { BudgetPace } from '../../../../domain/reports/pace';
import type { Day } from '../../../../domain/time/calendar';
import { formatShortDay } from '../../../../domain/time/format';
import { countOf } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, StateMessage } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { BudgetMeter } from '../../budgets/components/BudgetMeter';
import { useBudgetPaces } from '../hooks/useReports';
import { ExportOnceLoaded } from './ExportOnceLoaded';
import { FigureCard, FigureCards } from './FigureCards';
import { FigureTable } from './FigureTable';
import type { Cell, TableColumn } from './TableRow';

const OUTLOOKS: Record<BudgetPace['outlook'], Cell> = {
  noLimit: { text: 'No limit', mood: 'neutral' },
  within: { text: 'On track', mood: 'good' },
  runsOut: { text: 'Runs out', mood: 'caution' },
  usedUp: { text: 'Used up', mood: 'caution' },
  over: { text: 'Over budget', mood: 'danger' },
};

function budgetColumns(currency: string, today: Day): TableColumn<BudgetPace>[] {
  const money = (amount: number): string => formatAmount(amount, currency);
  const figure = { weight: 3, figures: true };
  return [
    { title: 'Department', weight: 3.6, cell: pace => ({ text: pace.name, note: pace.period }) },
    {
      title: 'Outlook',
      weight: 3.4,
      cell({ outlook, runsOutOn }) {
        const { text, mood } = OUTLOOKS[outlook];
        return { text: runsOutOn ? `${text} ${formatShortDay(runsOutOn, today)}` : text, mood };
      },
    },
    { ...figure, title: 'Spent', cell: pace => ({ text: money(pace.spent) }) },
    { ...figure, title: 'Awaiting approval', cell: pace => ({ text: money(pace.awaiting) }) },
    {
      ...figure,
      title: 'Remaining',
      cell: ({ remaining, limit }) =>
        remaining === null || limit === null
          ? null
          : { text: money(remaining), note: `of ${money(limit)}` },
    },
    {
      ...figure,
      title: 'At this pace',
      cell: pace => ({ text: money(pace.projected), note: 'by period end' }),
    },
  ];
}

function Overview({ paces, currency }: { paces: BudgetPace[]; currency: string }): ReactElement {
  const having = (...outlooks: BudgetPace['outlook'][]): string =>
    countOf(paces.filter(pace => outlooks.includes(pace.outlook)).length, 'budget');
  return (
    <FigureCards>
      <FigureCard label="On track" value={having('within')} caption="Enough for the period" />
      <FigureCard
        label="Running out"
        value={having('runsOut', 'usedUp', 'over')}
        caption="At this pace, or already"
      />
      <FigureCard
        label="Awaiting approval"
        value={formatAmount(sumBy(paces, 'awaiting'), currency)}
        caption="In all departments"
      />
    </FigureCards>
  );
}

export function BudgetsView(): ReactElement {
  const { currency } = useMembership().organisation;
  const { open } = useScreens();
  const today = useToday();
  return (
    <Loaded from={useBudgetPaces()} skeleton={{ rows: 5, height: 76 }}>
      {paces => (
        <FigureTable
          label="Budgets"
          summary={<Overview paces={paces} currency={currency} />}
          rows={paces}
          columns={budgetColumns(currency, today)}
          under={pace => <BudgetMeter budget={pace} coming={pace.awaiting} />}
          onPress={({ id, name, startedOn }) =>
            open('OrdersBehind', { by: 'department', id, name, from: startedOn, to: today })
          }
          empty={
            <StateMessage
              icon={Wallet}
              title="No departments yet"
              advice="Add departments and their budgets under Admin."
            />
          }
        />
      )}
    </Loaded>
  );
}

export function BudgetsExport(): ReactElement {
  const { organisation } = useMembership();
  const today = useToday();
  return (
    <ExportOnceLoaded
      data={useBudgetPaces().data}
      table={paces => budgetSheet(today, paces, organisation)}
    />
  );
}
