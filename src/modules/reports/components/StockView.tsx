import Boxes from 'lucide-react-native/icons/boxes';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { isLowStock } from '../../../../domain/catalog/item';
import { formatAmount } from '../../../../domain/money/format';
import { stockSheet } from '../../../../domain/reports/exports';
import {
  isUnordered,
  RECENT_WEEKS,
  recentRange,
  runsOutSoon,
  SHORT_COVER_WEEKS,
  type StockCover,
} from '../../../../domain/reports/stockCover';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, optionsOf, StateMessage } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { useStockCover } from '../hooks/useReports';
import { SHELF_NAMES, type ViewProps } from '../services/reportParams';
import { ExportOnceLoaded } from './ExportOnceLoaded';
import { FigureCard, FigureCards } from './FigureCards';
import { FigureTable } from './FigureTable';
import type { Cell, TableColumn } from './TableRow';

interface Shelf {
  holds: (cover: StockCover) => boolean;
  /** Without one, the card gives the value of what it holds. */
  caption?: string;
  empty: { title: string; advice: string };
}

const SHELVES: Record<ViewProps['shelf'], Shelf> = {
  all: {
    holds: ({ item }) => item.stocked,
    empty: { title: 'No stocked items', advice: 'Add items and receive their stock under Admin.' },
  },
  short: {
    holds: runsOutSoon,
    caption: `Under ${SHORT_COVER_WEEKS} weeks of cover`,
    empty: {
      title: 'Nothing is running out',
      advice: `Every item in use has at least ${SHORT_COVER_WEEKS} weeks of cover.`,
    },
  },
  unordered: {
    holds: isUnordered,
    caption: `No orders in ${RECENT_WEEKS} weeks`,
    empty: {
      title: 'Everything is in use',
      advice: `Every item was ordered in the last ${RECENT_WEEKS} weeks.`,
    },
  },
};

function coverCell(cover: StockCover): Cell {
  if (cover.weeks === null) return { text: 'Not ordered', mood: 'neutral' };
  if (cover.item.stockOnHand === 0) return { text: 'None free', mood: 'danger' };
  return { text: countOf(cover.weeks, 'week'), mood: runsOutSoon(cover) ? 'caution' : undefined };
}

function stockColumns(currency: string): TableColumn<StockCover>[] {
  const ifStocked = (
    title: string,
    cell: (cover: StockCover) => Cell,
  ): TableColumn<StockCover> => ({
    title,
    weight: 2,
    figures: true,
    cell: cover => (cover.item.stocked ? cell(cover) : null),
  });
  return [
    {
      title: 'Item',
      weight: 4,
      cell: ({ item }) => ({
        text: item.name,
        note: dotted(item.sku, !item.stocked && 'Made to order'),
      }),
    },
    ifStocked('Free', ({ item }) => ({
      text: formatCount(item.stockOnHand),
      warning: isLowStock(item) ? 'Low stock' : undefined,
    })),
    ifStocked('Reserved', ({ item }) => ({
      text: formatCount(item.reserved),
      warning: item.shortfall > 0 ? `${formatCount(item.shortfall)} short` : undefined,
    })),
    { ...ifStocked('Value', ({ value }) => ({ text: formatAmount(value, currency) })), weight: 3 },
    ifStocked('Used per week', ({ weeklyUse }) => ({
      text: formatCount(round(weeklyUse, weeklyUse < 10 ? 1 : 0)),
    })),
    ifStocked('Cover', coverCell),
  ];
}

export function StockView({ shelf }: ViewProps): ReactElement {
  const { currency } = useMembership().organisation;
  const { open, setParams } = useScreens();
  const today = useToday();
  const cards = (covers: StockCover[]): ReactElement => (
    <FigureCards choosing="Items">
      {optionsOf(SHELF_NAMES).map(({ value, label }) => {
        const held = covers.filter(SHELVES[value].holds);
        return (
          <FigureCard
            key={value}
            label={label}
            value={countOf(held.length, 'item')}
            caption={
              SHELVES[value].caption ?? `Worth ${formatAmount(sumBy(held, 'value'), currency)}`
            }
            choice={{ chosen: value === shelf, onPress: () => setParams({ shelf: value }) }}
          />
        );
      })}
    </FigureCards>
  );
  return (
    <Loaded from={useStockCover()} skeleton={{ rows: 8, height: 60 }}>
      {covers => (
        <FigureTable
          label="Stock"
          summary={cards(covers)}
          rows={covers.filter(SHELVES[shelf].holds)}
          columns={stockColumns(currency)}
          onPress={({ id, item }) =>
            open('OrdersBehind', { by: 'item', id, name: item.name, ...recentRange(today) })
          }
          empty={<StateMessage icon={Boxes} {...SHELVES[shelf].empty} />}
        />
      )}
    </Loaded>
  );
}

export function StockExport({ shelf }: ViewProps): ReactElement {
  const { organisation } = useMembership();
  const today = useToday();
  return (
    <ExportOnceLoaded
      data={useStockCover().data}
      table={covers => stockSheet(today, covers.filter(SHELVES[shelf].holds), organisation)}
    />
  );
}
