import type { FlashListRef } from '@shopify/flash-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../../domain/catalog/item';
import { SECOND } from '../../../../domain/time/durations';
import { useOnline } from '../../../common/api/connection';
import { useElapsed } from '../../../common/hooks/useElapsed';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Chips, List, Loaded, NoMatches, Page, SearchBox, StateMessage } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { space } from '../../../theme';
import { CART_BAR_CLEARANCE, CartBar } from '../../cart/components/CartBar';
import { ItemCard } from '../components/ItemCard';
import { useCatalog } from '../hooks/useCatalog';
import { CatalogSearch } from '../services/CatalogSearch';

const NO_ITEMS: Item[] = [];

/** Each keystroke redraws every card, so only about one row is drawn beyond the screen. */
const DRAWN_AHEAD = 150;

function NoItems(): ReactElement {
  const screens = useScreens();
  const nextStep =
    useMembership().user.role === 'admin'
      ? {
          advice: 'Add what your staff can order, and choose which roles see it.',
          action: { label: 'Go to Items', onPress: () => screens.open('Items') },
        }
      : {
          advice: 'Head office chooses what each role can order. Ask them if something is missing.',
        };
  return <StateMessage icon={LayoutGrid} title="No items available to you" {...nextStep} />;
}

export function CatalogScreen(): ReactElement {
  const { currency } = useMembership().organisation;
  const { wide, narrow } = useLayout();
  const screens = useScreens();
  const catalog = useCatalog();
  const items = catalog.data ?? NO_ITEMS;
  const online = useOnline();
  const slowFirstLoad = useElapsed(3 * SECOND) && online && !catalog.data && !catalog.error;
  const [search] = useState(() => new CatalogSearch());
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<string | null>(null);

  useEffect(() => search.prepare(items), [search, items]);

  const categories = useMemo(() => {
    const names = [...new Set(items.map(item => item.category))].filter(Boolean).sort();
    return [{ value: null, label: 'All' }, ...names.map(name => ({ value: name, label: name }))];
  }, [items]);
  const shown = useMemo(
    () => search.find(items, typed).filter(item => category === null || item.category === category),
    [search, items, typed, category],
  );

  const grid = useRef<FlashListRef<Item>>(null);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [typed, category]);

  const open = useCallback((item: Item) => screens.open('Item', { itemId: item.id }), [screens]);
  const showEverything = (): void => {
    setTyped('');
    setCategory(null);
  };
  const columns = wide ? 4 : narrow ? 2 : 3;

  return (
    <Page
      title="Catalog"
      subtitle={slowFirstLoad ? 'Fetching every item, which this device does only once' : undefined}
      actions={
        <SearchBox
          label="Search name or SKU"
          value={typed}
          onChange={setTyped}
          frameStyle={styles.search}
        />
      }
    >
      <Loaded from={catalog} skeleton={{ rows: 3, columns, height: 270 }}>
        {() =>
          items.length === 0 ? (
            <NoItems />
          ) : (
            <>
              <Chips
                label="Category"
                scrolls
                options={categories}
                value={category}
                onChange={setCategory}
              />
              <View style={styles.grid}>
                <List
                  ref={grid}
                  data={shown}
                  numColumns={columns}
                  drawDistance={DRAWN_AHEAD}
                  keyExtractor={item => item.id}
                  renderItem={({ item }) => (
                    <ItemCard
                      item={item}
                      currency={currency}
                      nameLines={narrow ? 2 : 1}
                      onOpen={open}
                    />
                  )}
                  ListEmptyComponent={<NoMatches onClear={showEverything} />}
                  contentContainerStyle={styles.clearOfCartBar}
                />
                <CartBar />
              </View>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
  grid: { flex: 1, marginHorizontal: -space.sm },
  clearOfCartBar: { paddingBottom: CART_BAR_CLEARANCE },
});
