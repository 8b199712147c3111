import Package from 'lucide-react-native/icons/package';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { ORDER_STATUS_NAMES, type OrderStatus } from '../../../../domain/orders/status';
import { dotted } from '../../../../domain/words';
import { useFirstShown } from '../../../common/hooks/useFirstShown';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Button,
  Chips,
  NoMatches,
  optionsOf,
  Page,
  PagedList,
  SplitView,
  StateMessage,
} from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { OrderDetail } from '../components/OrderDetail';
import { OrderFilterDialog } from '../components/OrderFilterDialog';
import { OrderListRow } from '../components/OrderListRow';
import { useOrderList } from '../hooks/useOrders';
import { NO_FILTERS, orderFiltersSchema } from '../services/orderFilters';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...optionsOf<OrderStatus>(ORDER_STATUS_NAMES, [
    'pendingApproval',
    'approved',
    'inProduction',
    'shipped',
    'delivered',
    'rejected',
    'cancelled',
    'draft',
  ]),
];

export function OrderListScreen({ orderId, ...params }: ScreenParams['Orders']): ReactElement {
  const { wide } = useLayout();
  const screens = useScreens();
  const today = useToday();
  const [filtering, setFiltering] = useState(false);

  const filters = orderFiltersSchema.parse(params);
  const { status, ...inDialog } = filters;
  const dialogCount = Object.values(inDialog).filter(Boolean).length;
  const list = useOrderList(filters);
  const firstId = useFirstShown(list.pages.data?.rows);
  const shownId = orderId ?? firstId;
  const detailOnly = !wide && orderId !== undefined;
  const detail = useMemo(() => shownId && <OrderDetail orderId={shownId} />, [shownId]);

  const empty =
    status || dialogCount > 0 ? (
      <NoMatches onClear={() => screens.setParams(NO_FILTERS)} />
    ) : (
      <StateMessage
        icon={Package}
        title="No orders yet"
        advice="Orders appear here, with their approvals and tracking."
        action={{ label: 'Browse the catalog', onPress: () => screens.open('Catalog') }}
      />
    );

  return (
    <Page
      title="Orders"
      back={detailOnly}
      actions={
        !detailOnly && (
          <Button
            label={dotted('Filters', dialogCount > 0 && String(dialogCount))}
            icon={SlidersHorizontal}
            look={dialogCount > 0 ? 'soft' : 'outline'}
            onPress={() => setFiltering(true)}
          />
        )
      }
    >
      {!detailOnly && (
        <Chips
          label="Status"
          scrolls
          options={STATUS_OPTIONS}
          value={status}
          onChange={chosen => screens.setParams({ status: chosen, orderId: undefined })}
        />
      )}
      <SplitView
        showsDetail={detailOnly}
        detail={detail}
        list={
          <PagedList list={list} empty={empty} rowHeight={100}>
            {order => (
              <OrderListRow order={order} today={today} chosen={wide && order.id === shownId} />
            )}
          </PagedList>
        }
      />
      {filtering && (
        <OrderFilterDialog
          filters={filters}
          onChange={changed => screens.setParams({ ...changed, orderId: undefined })}
          onClose={() => setFiltering(false)}
        />
      )}
    </Page>
  );
}
