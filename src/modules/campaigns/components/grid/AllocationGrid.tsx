import { FlashList } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreRow } from '../../../../../domain/campaigns/allocate';
import { Column, IconButton, NoMatches, Row, SearchBox, Txt } from '../../../../common/ui';
import { space } from '../../../../theme';
import { ExportButton } from '../../../spreadsheets/components/ExportButton';
import { gridTable, storeMatcher, type GridModel } from '../../services/gridModel';
import { GridHeadings, GridTotals } from './GridEdges';
import { GridRow, type GridActions } from './GridRow';
import {
  NARROWEST_COLUMN,
  ROOM_FOR_VALUES,
  STORE_WIDTH,
  VALUE_WIDTH,
  WIDEST_COLUMN,
  type ColumnWindow,
} from './measures';

/** A rule change redraws every row that is mounted, so few are kept beyond those in view. */
const DRAW_DISTANCE = 200;

const StoreSearch = memo(SearchBox);

/** As many columns as fit, turned so that the one being worked on is among them. */
function useColumnWindow(
  gridWidth: number,
  columns: number,
  focus: number,
): [ColumnWindow, (first: number) => void] {
  const showsValue = gridWidth >= ROOM_FOR_VALUES;
  const room = gridWidth - 2 * space.sm - STORE_WIDTH - (showsValue ? VALUE_WIDTH : 0);
  const count = Math.max(Math.min(Math.floor(room / NARROWEST_COLUMN), columns), 1);
  const [turned, setTurned] = useState({ first: 0, focus });
  if (focus !== turned.focus) {
    const first = focus < 0 ? turned.first : clamp(turned.first, focus - count + 1, focus);
    setTurned({ first, focus });
  }
  const shown = {
    first: clamp(turned.first, 0, Math.max(columns - count, 0)),
    count,
    width: clamp(Math.floor(room / count), NARROWEST_COLUMN, WIDEST_COLUMN),
    showsValue,
  };
  return [shown, first => setTurned({ first, focus })];
}

interface Props {
  /** Names the exported file. */
  name: string;
  grid: GridModel;
  /** Those to list, if not all of the grid's. */
  rows?: StoreRow[];
  focusedLineId?: string | null;
  /** Without them the grid can only be read. */
  actions?: GridActions;
}

export function AllocationGrid(props: Props): ReactElement {
  const { name, grid, rows = grid.rows, focusedLineId, actions } = props;
  const { columns } = grid;
  const [search, setSearch] = useState('');
  const [width, setWidth] = useState(0);
  const focus = columns.findIndex(column => column.id === focusedLineId);
  const [shown, turnTo] = useColumnWindow(width, columns.length, focus);
  const matches = useMemo(() => storeMatcher(search), [search]);
  const found = useMemo(() => rows.filter(row => matches(row.store)), [rows, matches]);
  const end = shown.first + shown.count;

  return (
    <Column grow gap="ms" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Row wrap gap="sm">
        <View style={styles.search}>
          <StoreSearch label="Find a store" value={search} onChange={setSearch} />
        </View>
        <ExportButton small table={() => gridTable(name, grid)} />
        {width > 0 && columns.length > shown.count && (
          <Row gap="sm" style={styles.pager}>
            <IconButton
              label="Earlier items"
              icon={ChevronLeft}
              look="outline"
              disabled={shown.first === 0}
              onPress={() => turnTo(shown.first - shown.count)}
            />
            <Txt kind="small">
              Items {shown.first + 1}–{end} of {columns.length}
            </Txt>
            <IconButton
              label="Later items"
              icon={ChevronRight}
              look="outline"
              disabled={end === columns.length}
              onPress={() => turnTo(end)}
            />
          </Row>
        )}
      </Row>
      {found.length === 0 && <NoMatches onClear={() => setSearch('')} />}
      {found.length > 0 && width > 0 && (
        <Column role="table" aria-label="Allocation" grow gap="none">
          <GridHeadings grid={grid} shown={shown} />
          <Column grow>
            <FlashList
              data={found}
              keyExtractor={row => row.store.id}
              renderItem={({ item }) => (
                <GridRow row={item} grid={grid} shown={shown} actions={actions} />
              )}
              drawDistance={DRAW_DISTANCE}
              role="rowgroup"
              tabIndex={actions ? undefined : 0}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
            />
          </Column>
          <GridTotals grid={grid} shown={shown} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexShrink: 1, flexBasis: 160 },
  pager: { flexGrow: 1, justifyContent: 'space-between' },
});
