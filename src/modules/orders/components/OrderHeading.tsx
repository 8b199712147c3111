import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Order } from '../../../../domain/orders/order';
import { paymentLabel } from '../../../../domain/payments/paymentChoice';
import { formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { Column, Row, Txt } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { StatusPill } from './StatusPill';

export function OrderHeading({ order }: { order: Order }): ReactElement {
  const today = useToday();
  return (
    <Column gap="xs">
      <Row>
        <Txt kind="title" role="heading" aria-level={2} grow>
          Order {order.number}
        </Txt>
        <View role="status" aria-label="Order status">
          <StatusPill status={order.status} />
        </View>
      </Row>
      <Txt kind="small">
        {dotted(order.userName, order.departmentName, paymentLabel(order))}
        {'\n'}
        {dotted(
          `To ${order.locationName}`,
          order.neededBy && `Needed by ${formatShortDay(order.neededBy, today)}`,
        )}
      </Txt>
    </Column>
  );
}
