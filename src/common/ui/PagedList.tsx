import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_SIZE } from '../api/pages';
import type { Paged } from '../hooks/usePaged';
import { List } from './List';
import { Loaded } from './Loaded';
import { ShowMore } from './ShowMore';

interface Props<T> {
  list: Paged<T>;
  /** Rows are recycled, so they must keep no state of their own. */
  children: (row: T) => ReactElement | null;
  empty: ReactNode;
  header?: ReactElement;
  rowHeight?: number;
}

/** A virtualised list that reads its next page as the end comes into view. */
export function PagedList<T extends { id: string }>(props: Props<T>): ReactElement {
  const { list, children, empty, header, rowHeight = 60 } = props;
  const more = (
    <ShowMore note={list.pages.error?.message} pending={list.loadingMore} onPress={list.loadMore} />
  );
  return (
    <View style={styles.list}>
      <Loaded from={list.pages} skeleton={{ rows: 6, height: rowHeight }}>
        {({ rows, hasMore }) =>
          rows.length === 0 ? (
            <>
              {header}
              {empty}
            </>
          ) : (
            <List
              tabIndex={0}
              // A page is drawn as it arrives, which costs less than a row at a time while scrolling.
              drawDistance={PAGE_SIZE * rowHeight}
              data={rows}
              keyExtractor={row => row.id}
              renderItem={({ item }) => children(item)}
              ListHeaderComponent={header}
              ListFooterComponent={hasMore ? more : null}
              onEndReached={list.loadMore}
            />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
