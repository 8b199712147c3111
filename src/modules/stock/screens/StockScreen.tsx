import Boxes from 'lucide-react-native/icons/boxes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useFirstShown } from '../../../common/hooks/useFirstShown';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { useSettled } from '../../../common/hooks/useSettled';
import {
  Chips,
  NoMatches,
  Page,
  PagedList,
  SearchBox,
  SplitView,
  StateMessage,
} from '../../../common/ui';
import { ItemStockPane } from '../components/ItemStockPane';
import { AlertCard, StockCard } from '../components/StockCard';
import { useOpenAlerts, useStockedItems } from '../hooks/useStock';

const LISTS = [
  { value: undefined, label: 'All items' },
  { value: 'alerts', label: 'Open alerts' },
];

const NO_ALERTS = (
  <StateMessage
    icon={CircleCheck}
    title="No open alerts"
    advice="You get an email when an item falls to its reorder point."
  />
);

export function StockScreen({ itemId, show }: ScreenParams['Stock']): ReactElement {
  const { wide } = useLayout();
  const screens = useScreens();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const items = useStockedItems(search);
  const alerts = useOpenAlerts();
  const firstId = useFirstShown((show ? alerts : items).pages.data?.rows);
  const shownId = itemId ?? firstId;
  const detailOnly = !wide && itemId !== undefined;
  const choosing = (id: string) => ({
    chosen: wide && id === shownId,
    onPress: () => screens.select({ itemId: id }),
  });

  const noItems = search ? (
    <NoMatches onClear={() => setTyped('')} />
  ) : (
    <StateMessage
      icon={Boxes}
      title="No stocked items"
      advice="Items that you keep on the shelf are listed here."
      action={{ label: 'Go to Items', onPress: () => screens.open('Items') }}
    />
  );

  const list = (
    <>
      <Chips
        label="Show"
        options={LISTS}
        value={show}
        onChange={chosen => screens.setParams({ show: chosen, itemId: undefined })}
      />
      {show ? (
        <PagedList list={alerts} empty={NO_ALERTS} rowHeight={78}>
          {alert => <AlertCard alert={alert} {...choosing(alert.itemId)} />}
        </PagedList>
      ) : (
        <>
          <SearchBox label="Search by name or SKU" value={typed} onChange={setTyped} />
          <PagedList list={items} empty={noItems} rowHeight={78}>
            {item => <StockCard item={item} {...choosing(item.id)} />}
          </PagedList>
        </>
      )}
    </>
  );

  return (
    <Page title="Stock" back>
      <SplitView
        showsDetail={detailOnly}
        list={list}
        detail={shownId && <ItemStockPane key={shownId} itemId={shownId} />}
      />
    </Page>
  );
}
