import { useState, type ReactElement } from 'react';
import { canManageOrder, type Order } from '../../../../domain/orders/order';
import { canMove } from '../../../../domain/orders/status';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { RemindButton } from '../../approvals/components/RemindButton';
import { useHoldsStep } from '../../approvals/hooks/useApprovals';
import { PayOrderButton } from '../../invoices/components/PayOrderButton';
import { RetryDraftDialog } from '../../payments/components/RetryDraftDialog';
import { FulfilmentActions } from '../../shipments/components/FulfilmentActions';
import { CancelOrderDialog } from './CancelOrderDialog';
import { ReorderButton } from './ReorderButton';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { user } = useMembership();
  const screens = useScreens();
  const holdsStep = useHoldsStep();
  const [open, setOpen] = useState<'cancel' | 'retry' | null>(null);
  const close = (): void => setOpen(null);
  const isDraft = order.status === 'draft';
  const manages = canManageOrder(user, order);
  return (
    <Row wrap>
      {manages && canMove(order, 'cancel') && (
        <Button
          label={isDraft ? 'Discard draft' : 'Cancel order'}
          look="outline"
          grow
          online
          onPress={() => setOpen('cancel')}
        />
      )}
      {manages && !order.campaign && <ReorderButton order={order} />}
      {isDraft && order.userId === user.id && (
        <Button
          label="Retry payment"
          grow
          online
          disabled={order.cardState === 'authorising'}
          onPress={() => setOpen('retry')}
        />
      )}
      {order.holder !== null && order.userId === user.id && <RemindButton order={order} />}
      {holdsStep(order) && (
        <Button
          label="Review"
          grow
          onPress={() => screens.open('Approvals', { orderId: order.id })}
        />
      )}
      {user.role === 'admin' && <FulfilmentActions order={order} />}
      {order.cardState === 'due' && order.userId === user.id && (
        <PayOrderButton orderId={order.id} />
      )}
      {open === 'cancel' && <CancelOrderDialog order={order} onClose={close} />}
      {open === 'retry' && <RetryDraftDialog order={order} onClose={close} />}
    </Row>
  );
}
