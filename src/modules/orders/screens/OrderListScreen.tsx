import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { ORDER_STATUS_NAMES } from '../../../../domain/orders/status';
import { useScreens } from '../../../common/hooks/useScreens';
import { FilteredListPage, optionsOf, StateMessage } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { OrderDetail } from '../components/OrderDetail';
import { OrderFilterFields } from '../components/OrderFilterFields';
import { OrderListRow } from '../components/OrderListRow';
import { useOrderList } from '../hooks/useOrders';
import { orderFiltersSchema } from '../services/orderFilters';

const STATUSES = optionsOf(ORDER_STATUS_NAMES, [
  'pendingApproval',
  'approved',
  'inProduction',
  'shipped',
  'delivered',
  'rejected',
  'cancelled',
  'draft',
]);

const detailOf = (orderId: string): ReactElement => <OrderDetail orderId={orderId} />;

export function OrderListScreen({ orderId, ...params }: ScreenParams['Orders']): ReactElement {
  const screens = useScreens();
  const today = useToday();
  const filters = orderFiltersSchema.parse(params);

  return (
    <FilteredListPage
      title="Orders"
      idParam="orderId"
      chosenId={orderId}
      filters={filters}
      statuses={STATUSES}
      filterFields={bind => <OrderFilterFields bind={bind} />}
      list={useOrderList(filters)}
      empty={
        <StateMessage
          icon={Package}
          title="No orders yet"
          advice="Orders appear here, with their approvals and tracking."
          action={{ label: 'Browse the catalog', onPress: () => screens.open('Catalog') }}
        />
      }
      row={(order, chosen) => <OrderListRow order={order} today={today} chosen={chosen} />}
      detail={detailOf}
    />
  );
}
