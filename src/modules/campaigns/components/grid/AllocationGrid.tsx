import clamp from 'lodash/clamp';
import { useMemo, useState, type ReactElement } from 'react';
import type { StoreRow } from '../../../../../domain/campaigns/allocate';
import { useLayout } from '../../../../common/hooks/useLayout';
import { Column, List, NoMatches } from '../../../../common/ui';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';
import { gridTable, storeMatcher, type GridModel } from '../../services/gridModel';
import { GridHeadings, GridTotals } from './GridEdges';
import { GridRow, type GridActions } from './GridRow';
import { GridTools } from './GridTools';
import { fitColumns, type ColumnWindow } from './measures';

/** A rule change redraws every row that is mounted, so few are kept beyond those in view. */
const DRAW_DISTANCE = 150;

/** As many columns as fit, turned so that the one being worked on is among them. */
function useColumnWindow(
  gridWidth: number,
  columns: number,
  focus: number,
): [ColumnWindow, (first: number) => void] {
  const fit = fitColumns(gridWidth, columns, useLayout().textScale);
  const { count } = fit;
  const [turned, setTurned] = useState({ first: 0, focus });
  if (focus !== turned.focus) {
    const first = focus < 0 ? turned.first : clamp(turned.first, focus - count + 1, focus);
    setTurned({ first, focus });
  }
  const shown = { ...fit, first: clamp(turned.first, 0, Math.max(columns - count, 0)) };
  return [shown, useSteadyCallback((first: number) => setTurned({ first, focus }))];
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
  const table = useSteadyCallback(() => gridTable(name, grid));

  return (
    <Column grow gap="ms" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <GridTools
        search={search}
        onSearch={setSearch}
        table={table}
        first={shown.first}
        count={shown.count}
        columnCount={width > 0 ? columns.length : 0}
        onTurn={turnTo}
      />
      {found.length === 0 && <NoMatches onClear={() => setSearch('')} />}
      {found.length > 0 && width > 0 && (
        <Column role="table" aria-label="Allocation" grow gap="none">
          <GridHeadings grid={grid} shown={shown} />
          <Column grow>
            <List
              data={found}
              keyExtractor={row => row.store.id}
              renderItem={({ item }) => (
                <GridRow row={item} grid={grid} shown={shown} actions={actions} />
              )}
              drawDistance={DRAW_DISTANCE}
              role="rowgroup"
              tabIndex={actions ? undefined : 0}
            />
          </Column>
          <GridTotals grid={grid} shown={shown} />
        </Column>
      )}
    </Column>
  );
}
