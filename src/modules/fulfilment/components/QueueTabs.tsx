import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QUEUE_NAMES, QUEUES, type Queue } from '../../../../domain/fulfilment/queues';
import { formatCount } from '../../../../domain/words';
import type { Bound } from '../../../common/hooks/useFields';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, IconTile, Pill, Row, TapCard, Txt } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { space } from '../../../theme';
import type { Queued } from '../services/deskQueries';
import { QUEUE_LOOKS } from './queueLooks';

interface Props extends Bound<Queue> {
  /** Undefined while it loads. */
  queues: Record<Queue, Queued | undefined>;
}

export function QueueTabs({ queues, value, onChange }: Props): ReactElement {
  const { narrow } = useLayout();
  const today = useToday();
  return (
    <Row role="radiogroup" aria-label="Queue" align="stretch" gap={narrow ? 'sm' : 'ms'}>
      {QUEUES.map(queue => {
        const { orders, cutShort } = queues[queue] ?? {};
        const count = orders ? `${formatCount(orders.length)}${cutShort ? '+' : ''}` : '…';
        const late = orders?.filter(({ neededBy }) => neededBy !== null && neededBy < today).length;
        return (
          <TapCard
            key={queue}
            role="radio"
            aria-label={`${QUEUE_NAMES[queue]}: ${count}`}
            aria-checked={queue === value}
            chosen={queue === value}
            onPress={() => onChange(queue)}
            style={styles.tab}
          >
            {!narrow && (
              <IconTile
                icon={QUEUE_LOOKS[queue].icon}
                mood={queue === value ? 'brand' : 'neutral'}
              />
            )}
            <Column gap="none" grow>
              <Row gap="sm">
                <Txt kind="title">{count}</Txt>
                {late && !narrow ? (
                  <Pill label={`${formatCount(late)} late`} mood="danger" />
                ) : null}
              </Row>
              <Txt kind="small" numberOfLines={1}>
                {QUEUE_NAMES[queue]}
              </Txt>
            </Column>
          </TapCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms, padding: space.ms },
});
