import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Order } from '../../../../domain/orders/order';
import { Panel, Rule, Txt } from '../../../common/ui';
import { OrderLineRow } from './OrderLineRow';
import { TotalsTable } from './TotalsTable';

/** What was ordered: the lines, the totals and the orderer's note. */
export function OrderContents({ order }: { order: Order }): ReactElement {
  return (
    <>
      <View>
        {order.lines.map(line => (
          <OrderLineRow key={line.id} order={order} line={line} />
        ))}
        <Rule />
      </View>
      <TotalsTable totals={order} currency={order.currency} />
      {order.note !== '' && (
        <Panel inset gap="xs">
          <Txt kind="label">Note from {order.userName}</Txt>
          <Txt>{order.note}</Txt>
        </Panel>
      )}
    </>
  );
}
