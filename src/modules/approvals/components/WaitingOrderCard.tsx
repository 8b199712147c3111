import type { ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { formatRecentDay, formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { Pill } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { OrderCard } from '../../orders/components/OrderCard';
import { useDaysAtStep } from '../hooks/useApprovals';
import { BudgetEffectMark } from './BudgetEffect';

interface Props {
  order: Order;
  chosen: boolean;
  onPress: () => void;
}

export function WaitingOrderCard({ order, ...card }: Props): ReactElement {
  const today = useToday();
  const days = useDaysAtStep()(order);
  return (
    <OrderCard {...card} order={order} subtitle={dotted(order.userName, order.departmentName)}>
      {days > 1 ? (
        <Pill label={`Waiting ${days} days`} mood="caution" />
      ) : (
        <Pill label={formatRecentDay(order.day, today)} />
      )}
      {order.neededBy !== null && (
        <Pill label={`Needed by ${formatShortDay(order.neededBy, today)}`} />
      )}
      <BudgetEffectMark order={order} />
    </OrderCard>
  );
}
