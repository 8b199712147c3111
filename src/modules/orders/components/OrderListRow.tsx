import { memo, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import type { Day } from '../../../../domain/time/calendar';
import { formatRecentDay } from '../../../../domain/time/format';
import { countOf, dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { OrderCard } from './OrderCard';
import { StatusPill } from './StatusPill';

interface Props {
  order: Order;
  today: Day;
  chosen: boolean;
}

/** Memoised, since each page that scrolling reads draws the screen again. */
export const OrderListRow = memo(function OrderListRow(props: Props): ReactElement {
  const { order, today, chosen } = props;
  const { user } = useMembership();
  const screens = useScreens();
  return (
    <OrderCard
      order={order}
      subtitle={dotted(order.userId !== user.id && order.userName, order.locationName)}
      chosen={chosen}
      onPress={() => screens.select({ orderId: order.id })}
    >
      <StatusPill status={order.status} />
      <Txt kind="small">
        {dotted(formatRecentDay(order.day, today), countOf(order.lines.length, 'item'))}
      </Txt>
    </OrderCard>
  );
});
