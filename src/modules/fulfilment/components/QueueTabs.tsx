import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QUEUE_NAMES, QUEUES, type Queue } from '../../../../domain/fulfilment/queues';
import type { Bound } from '../../../common/hooks/useFields';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, IconTile, Pill, Row, TapCard, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import type { DeskQueue } from '../hooks/useDesk';
import { QUEUE_LOOKS } from './queueLooks';

interface Props extends Bound<Queue> {
  queues: Record<Queue, DeskQueue>;
}

export function QueueTabs({ queues, value, onChange }: Props): ReactElement {
  const { narrow } = useLayout();
  return (
    <Row role="radiogroup" aria-label="Queue" align="stretch" gap={narrow ? 'sm' : 'ms'}>
      {QUEUES.map(queue => {
        const { count = '…', lateCount } = queues[queue].data ?? {};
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
                {lateCount && !narrow ? <Pill label={`${lateCount} late`} mood="danger" /> : null}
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
