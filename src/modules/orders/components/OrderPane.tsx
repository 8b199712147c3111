import type { ReactElement, ReactNode } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { paymentLabel } from '../../../../domain/payments/paymentChoice';
import type { Day } from '../../../../domain/time/calendar';
import { formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { DetailPane, Loaded } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { useOrder } from '../hooks/useOrders';
import { OrderContents } from './OrderContents';
import { OrderTimeline } from './OrderTimeline';
import { StatusPill } from './StatusPill';

interface Props {
  orderId: string;
  /** What matters most to this reader, shown above the lines. */
  lead: (order: Order) => ReactNode;
  /** Pinned at the foot. */
  actions: (order: Order) => ReactNode;
}

function captionOf(order: Order, today: Day): string {
  const { userName, departmentName, locationName, neededBy } = order;
  return [
    dotted(userName, departmentName, paymentLabel(order)),
    dotted(`To ${locationName}`, neededBy && `Needed by ${formatShortDay(neededBy, today)}`),
  ].join('\n');
}

/** One order, live. */
export function OrderPane({ orderId, lead, actions }: Props): ReactElement {
  const today = useToday();
  return (
    <Loaded from={useOrder(orderId)} skeleton={{ rows: 5, height: 72 }}>
      {order => (
        <DetailPane
          key={order.id}
          noun="Order"
          number={order.number}
          status={<StatusPill status={order.status} />}
          caption={captionOf(order, today)}
          actions={actions(order)}
        >
          {lead(order)}
          <OrderContents order={order} />
          <OrderTimeline order={order} />
        </DetailPane>
      )}
    </Loaded>
  );
}
