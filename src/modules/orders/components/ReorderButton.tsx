import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { checkoutToRepeat } from '../../../../domain/orders/reorder';
import type { OrderStatus } from '../../../../domain/orders/status';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button } from '../../../common/ui';
import { changeCheckout, entriesOf } from '../../../stores/cartStore';
import { useMembership, useToday } from '../../../stores/membership';
import { useReorder } from '../hooks/useReorder';

/** Until an order has ended, repeating it is not the next thing to do. */
const ENDED: OrderStatus[] = ['delivered', 'rejected', 'cancelled'];

export function ReorderButton({ order }: { order: Order }): ReactElement {
  const isOwn = order.userId === useMembership().user.id;
  const screens = useScreens();
  const today = useToday();
  const reorder = useReorder();

  const repeat = (): void => {
    const wasEmpty = entriesOf().length === 0;
    reorder?.(order);
    if (isOwn && wasEmpty && entriesOf().length > 0) changeCheckout(checkoutToRepeat(order, today));
    screens.open('Cart');
  };

  return (
    <Button
      label={order.status === 'rejected' ? 'Put back in cart' : 'Reorder'}
      icon={RotateCcw}
      look={isOwn && ENDED.includes(order.status) ? 'solid' : 'outline'}
      grow
      disabled={!reorder}
      onPress={repeat}
    />
  );
}
