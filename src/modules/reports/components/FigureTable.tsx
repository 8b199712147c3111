import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, List, Panel } from '../../../common/ui';
import { space } from '../../../theme';
import { TableHeadings, TableRow, type TableColumn } from './TableRow';

/** The card around a list, which fills the rest of the screen. */
export function TablePanel({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Panel role="region" aria-label={label} grow gap="none" style={styles.panel}>
      {children}
    </Panel>
  );
}

interface Props<T> {
  label: string;
  rows: T[];
  columns: TableColumn<T>[];
  onPress: (row: T) => void;
  under?: (row: T) => ReactNode;
  /** Stands over the table. A phone has no room for both, so there it scrolls with the rows. */
  summary?: ReactNode;
  empty: ReactElement;
}

/** A virtualised table whose rows are all at hand. */
export function FigureTable<T extends { id: string }>(props: Props<T>): ReactElement {
  const { label, rows, columns, onPress, under, summary, empty } = props;
  const { narrow } = useLayout();
  return (
    <>
      {!narrow && summary}
      <TablePanel label={label}>
        {rows.length > 0 && <TableHeadings columns={columns} />}
        <List
          data={rows}
          keyExtractor={row => row.id}
          renderItem={({ item }) => (
            <TableRow row={item} columns={columns} onPress={() => onPress(item)}>
              {under?.(item)}
            </TableRow>
          )}
          ListHeaderComponent={
            narrow && summary ? <Column style={styles.summary}>{summary}</Column> : null
          }
          ListEmptyComponent={empty}
        />
      </TablePanel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: space.ms, paddingBottom: 0, overflow: 'hidden' },
  summary: { paddingBottom: space.md },
});
