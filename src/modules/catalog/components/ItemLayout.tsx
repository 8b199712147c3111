import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { useSoftKeyboard } from '../../../common/hooks/useSoftKeyboard';
import { Column, Panel, Rule, Scroller } from '../../../common/ui';
import { space } from '../../../theme';

export const ITEM_SKELETON = { rows: 1, columns: 2, height: 480 };

interface Props {
  artwork: ReactNode;
  children: ReactNode;
  /** Pinned under the children, so that the keyboard never covers it. */
  footer: ReactNode;
}

/** Artwork beside the details in landscape, and above them in portrait. */
export function ItemLayout({ artwork, children, footer }: Props): ReactElement {
  const { wide, narrow } = useLayout();
  const cramped = useSoftKeyboard() && narrow;
  return (
    <Column grow style={wide && styles.beside}>
      <View style={styles.artwork}>{artwork}</View>
      <Panel gap="none" style={[wide ? styles.side : styles.below, cramped && styles.cramped]}>
        <Scroller tabIndex={0} contentContainerStyle={styles.details}>
          {children}
        </Scroller>
        <Column gap="ms">
          <Rule />
          {footer}
        </Column>
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  artwork: { flex: 1 },
  side: { width: 340 },
  below: { maxHeight: '56%' },
  cramped: { maxHeight: '72%' },
  details: { gap: space.ms, paddingBottom: space.ms },
});
