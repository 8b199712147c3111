import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { holdsCurrentStep } from '../../../../domain/approvals/holder';
import { canManageOrder, type Order } from '../../../../domain/orders/order';
import { canMove } from '../../../../domain/orders/status';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { FulfilmentActions } from '../../shipments/components/FulfilmentActions';
import { useReorder } from '../hooks/useReorder';
import { CancelOrderDialog } from './CancelOrderDialog';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { user } = useMembership();
  const screens = useScreens();
  const reorder = useReorder();
  const [cancelling, setCancelling] = useState(false);
  const manages = canManageOrder(user, order);
  return (
    <Row wrap>
      {manages && canMove(order, 'cancel') && (
        <Button
          label="Cancel order"
          look="outline"
          grow
          online
          onPress={() => setCancelling(true)}
        />
      )}
      {manages && (
        <Button
          label="Reorder"
          icon={RotateCcw}
          look={user.role === 'admin' ? 'outline' : 'solid'}
          grow
          disabled={!reorder}
          onPress={() => {
            reorder?.(order);
            screens.open('Cart');
          }}
        />
      )}
      {holdsCurrentStep(user, order) && (
        <Button
          label="Review"
          grow
          onPress={() => screens.open('Approvals', { orderId: order.id })}
        />
      )}
      {user.role === 'admin' && <FulfilmentActions order={order} />}
      {cancelling && <CancelOrderDialog order={order} onClose={() => setCancelling(false)} />}
    </Row>
  );
}
