import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Table } from '../../../../../domain/spreadsheets/table';
import { IconButton, Row, SearchBox, Txt } from '../../../../common/ui';
import { ExportButton } from '../../../spreadsheets/components/ExportButton';
import type { ColumnWindow } from './measures';

interface Props extends Pick<ColumnWindow, 'first' | 'count'> {
  search: string;
  onSearch: (search: string) => void;
  table: () => Table;
  columnCount: number;
  onTurn: (first: number) => void;
}

export const GridTools = memo(function GridTools(props: Props): ReactElement {
  const { search, onSearch, table, first, count, columnCount, onTurn } = props;
  const end = first + count;
  return (
    <Row wrap gap="sm">
      <View style={styles.search}>
        <SearchBox label="Find a store" value={search} onChange={onSearch} />
      </View>
      <ExportButton small table={table} />
      {columnCount > count && (
        <Row gap="sm" style={styles.pager}>
          <IconButton
            label="Earlier items"
            icon={ChevronLeft}
            look="outline"
            disabled={first === 0}
            onPress={() => onTurn(first - count)}
          />
          <Txt kind="small">
            Items {first + 1}–{end} of {columnCount}
          </Txt>
          <IconButton
            label="Later items"
            icon={ChevronRight}
            look="outline"
            disabled={end === columnCount}
            onPress={() => onTurn(end)}
          />
        </Row>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexShrink: 1, flexBasis: 160 },
  pager: { flexGrow: 1, justifyContent: 'space-between' },
});
