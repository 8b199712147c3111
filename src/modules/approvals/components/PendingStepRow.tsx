import UserPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';
import { holderName } from '../../../../domain/approvals/holder';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { countOf, dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, ListRow, Txt } from '../../../common/ui';
import { useDaysAtStep } from '../hooks/useApprovals';

interface Props {
  order: Order;
  overdueAfterDays: number;
  onReassign: (order: Order) => void;
}

export function PendingStepRow({ order, overdueAfterDays, onReassign }: Props): ReactElement {
  const { open } = useScreens();
  const days = useDaysAtStep()(order);
  const overdue = days >= overdueAfterDays;
  return (
    <ListRow
      title={dotted(`Order ${order.number}`, formatAmount(order.total, order.currency))}
      subtitle={dotted(order.userName, order.departmentName)}
      actions={
        <>
          <Button
            label="View order"
            look="outline"
            small
            onPress={() => open('Order', { orderId: order.id })}
          />
          <Button
            label="Reassign"
            icon={UserPen}
            look="outline"
            small
            online
            onPress={() => onReassign(order)}
          />
        </>
      }
    >
      <Txt kind="small" ink={overdue ? 'danger' : 'quiet'}>
        {dotted(
          overdue && 'Overdue',
          `With ${holderName(order)} ${days > 0 ? `for ${countOf(days, 'day')}` : 'since today'}`,
        )}
      </Txt>
    </ListRow>
  );
}
