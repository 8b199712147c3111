import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Panel, Row, type IconType } from '../../../common/ui';
import type { Mood } from '../../../theme';

interface Props {
  label: string;
  icon: IconType;
  mood: Mood;
  children: ReactNode;
  /** Beside the words, or under them where there is no room. */
  actions: ReactNode;
}

export function ParcelPanel({ label, icon, mood, children, actions }: Props): ReactElement {
  return (
    <Panel inset role="group" aria-label={label}>
      <Row wrap>
        <Row style={styles.words}>
          <IconTile icon={icon} mood={mood} />
          <Column gap="none" grow>
            {children}
          </Column>
        </Row>
        {actions ? (
          <Row wrap gap="sm" style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  actions: { flexShrink: 1, maxWidth: '100%' },
});
