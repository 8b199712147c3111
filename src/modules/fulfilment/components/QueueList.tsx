import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MOST_AT_ONCE, type Queue } from '../../../../domain/fulfilment/queues';
import { formatCount } from '../../../../domain/words';
import { List, Panel, Row, ShowMore, TickBox, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import type { DeskQueue } from '../hooks/useDesk';
import type { Ticks } from '../hooks/useTicks';
import type { Queued } from '../services/queued';
import { QueueRow } from './QueueRow';

interface Props
  extends Pick<DeskQueue, 'extending' | 'showMore'>, Pick<Queued, 'orders' | 'reach'> {
  queue: Queue;
  ticks: Ticks;
}

export function QueueList(props: Props): ReactElement {
  const { queue, orders, reach, ticks, extending, showMore } = props;
  const count = orders.filter(ticks.has).length;
  const more =
    reach === null ? null : (
      <ShowMore
        note={`This covers the ${formatCount(reach)} most urgent orders.`}
        pending={extending}
        onPress={showMore}
      />
    );
  return (
    <Panel grow gap="none" style={styles.panel}>
      <Row style={styles.head}>
        <TickBox
          label="Select all"
          value={count > 0 && count >= Math.min(orders.length, MOST_AT_ONCE)}
          onChange={all => (all ? ticks.tickAll() : ticks.clear())}
        >
          <Txt kind="control">{count > 0 ? `${formatCount(count)} selected` : 'Select all'}</Txt>
        </TickBox>
        <Txt kind="small">{extending ? 'Loading more…' : 'Most urgent first'}</Txt>
      </Row>
      <List
        data={orders}
        keyExtractor={order => order.id}
        renderItem={({ item: order }) => (
          <QueueRow
            queue={queue}
            order={order}
            ticked={ticks.has(order)}
            onTick={() => ticks.toggle(order)}
          />
        )}
        ListFooterComponent={more}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  head: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: space.xs },
});
