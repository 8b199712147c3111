import { FlashList } from '@shopify/flash-list';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Queue } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import { formatCount } from '../../../../domain/words';
import { Panel, Row, TickBox, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import { QueueRow } from './QueueRow';

interface Props {
  queue: Queue;
  orders: Order[];
  ticked: ReadonlySet<string>;
  onTick: (ticked: ReadonlySet<string>) => void;
}

export function QueueList({ queue, orders, ticked, onTick }: Props): ReactElement {
  const count = orders.filter(({ id }) => ticked.has(id)).length;
  return (
    <Panel grow gap="none" style={styles.panel}>
      <Row style={styles.head}>
        <TickBox
          label="Select all"
          value={count === orders.length}
          onChange={all => onTick(new Set(all ? orders.map(({ id }) => id) : []))}
        >
          <Txt kind="control">{count > 0 ? `${formatCount(count)} selected` : 'Select all'}</Txt>
        </TickBox>
        <Txt kind="small">Most urgent first</Txt>
      </Row>
      <FlashList
        data={orders}
        keyExtractor={order => order.id}
        renderItem={({ item: order }) => (
          <QueueRow
            queue={queue}
            order={order}
            ticked={ticked.has(order.id)}
            onTick={() => onTick(new Set(xor([...ticked], [order.id])))}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  head: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: space.xs },
});
