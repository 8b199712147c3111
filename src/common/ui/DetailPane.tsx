import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useTakesTaps } from '../hooks/useTakesTaps';
import { Column, Row, Rule } from './layout';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

interface Props {
  /** "Order". */
  noun: string;
  number: string;
  status: ReactNode;
  caption: string;
  /** Pinned at the foot. */
  actions: ReactNode;
  children: ReactNode;
}

/** One numbered record, which scrolls between its heading and its buttons. Key it by id. */
export function DetailPane({
  noun,
  number,
  status,
  caption,
  actions,
  children,
}: Props): ReactElement {
  const takesTaps = useTakesTaps();
  return (
    <Column role="region" aria-label={`${noun} detail`} grow>
      <Column gap="none" grow>
        <Row>
          <Txt kind="title" role="heading" aria-level={2} grow>
            {noun} {number}
          </Txt>
          <View role="status" aria-label={`${noun} status`}>
            {status}
          </View>
        </Row>
        <Scroller tabIndex={0} contentContainerStyle={styles.body}>
          <Txt kind="small">{caption}</Txt>
          {children}
        </Scroller>
        <Rule />
      </Column>
      <View style={!takesTaps && styles.untouchable}>{actions}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  untouchable: { pointerEvents: 'none' },
});
