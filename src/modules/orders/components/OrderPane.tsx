import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/orders/order';
import { Column, Loaded } from '../../../common/ui';
import { space } from '../../../theme';
import { useOrder } from '../hooks/useOrders';
import { OrderContents } from './OrderContents';
import { OrderHeading } from './OrderHeading';
import { OrderTimeline } from './OrderTimeline';

interface Props {
  orderId: string;
  /** What matters most to this reader, shown above the lines. */
  lead: (order: Order) => ReactNode;
  /** Pinned at the foot. */
  actions: (order: Order) => ReactNode;
}

/** One order, live. */
export function OrderPane({ orderId, lead, actions }: Props): ReactElement {
  return (
    <Loaded from={useOrder(orderId)} skeleton={{ rows: 5, height: 72 }}>
      {order => (
        <Column key={order.id} role="region" aria-label="Order detail" grow>
          <OrderHeading order={order} />
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {lead(order)}
            <OrderContents order={order} />
            <OrderTimeline order={order} />
          </ScrollView>
          {actions(order)}
        </Column>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md } });
