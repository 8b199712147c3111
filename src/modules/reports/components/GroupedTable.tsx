import groupBy from 'lodash/groupBy';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Paged } from '../../../common/hooks/usePaged';
import { PagedList, Row, Txt } from '../../../common/ui';
import { corner, makeStyles, space } from '../../../theme';
import { TablePanel } from './FigureTable';
import { TableHeadings, TableRow, type TableColumn } from './TableRow';

interface Props<T> {
  label: string;
  /** Already in order of group. */
  list: Paged<T>;
  columns: TableColumn<T>[];
  /** A last column that holds a control. */
  aside?: { title: string; control: (row: T) => ReactElement | null };
  groupOf: (row: T) => string;
  /** "12 orders · 2 late". */
  summarise: (rows: T[]) => string;
  onPress: (row: T) => void;
  empty: ReactNode;
}

export function GroupedTable<T extends { id: string }>(props: Props<T>): ReactElement {
  const { label, list, columns, aside, groupOf, summarise, onPress, empty } = props;
  const styles = useStyles();
  const { rows = [], hasMore } = list.pages.data ?? {};
  const byFirstRow = new Map(Object.values(groupBy(rows, groupOf)).map(group => [group[0], group]));

  const heading = (row: T): ReactNode => {
    const group = byFirstRow.get(row);
    if (!group) return null;
    const cutShort = hasMore && group.at(-1) === rows.at(-1);
    return (
      <Row wrap style={styles.heading}>
        <Txt kind="strong" ink="brandText" role="heading" aria-level={2} style={styles.name}>
          {groupOf(row)}
        </Txt>
        <Txt kind="small" ink="text">
          {cutShort ? `At least ${summarise(group)}` : summarise(group)}
        </Txt>
      </Row>
    );
  };

  return (
    <TablePanel label={label}>
      {rows.length > 0 && <TableHeadings columns={columns} aside={aside?.title} />}
      <PagedList list={list} empty={empty}>
        {row => (
          <View>
            {heading(row)}
            <TableRow
              row={row}
              columns={columns}
              aside={aside?.control(row)}
              onPress={() => onPress(row)}
            />
          </View>
        )}
      </PagedList>
    </TablePanel>
  );
}

const useStyles = makeStyles(theme => ({
  heading: {
    zIndex: 1,
    rowGap: 0,
    marginBottom: -1,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: corner.sm,
    backgroundColor: theme.brandTint,
  },
  name: { flexGrow: 1, flexShrink: 1 },
}));
