import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, IconTile, TapCard, Txt, type IconType } from '../../../common/ui';
import { space, type Mood } from '../../../theme';

interface Props {
  icon: IconType;
  title: string;
  /** Undefined while it loads. */
  caption: string | undefined;
  mood?: Mood;
  onPress: () => void;
}

export function HomeTile({ icon, title, caption, mood, onPress }: Props): ReactElement {
  const { narrow } = useLayout();
  return (
    <TapCard onPress={onPress} style={[styles.tile, narrow ? styles.stacked : styles.inLine]}>
      <IconTile icon={icon} mood={mood} />
      <Column gap="none" grow={!narrow}>
        <Txt kind="heading">{title}</Txt>
        <Txt kind="small">{caption ?? '…'}</Txt>
      </Column>
    </TapCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.ms },
  inLine: { flexBasis: 210, flexDirection: 'row', alignItems: 'center' },
  stacked: { flexBasis: 140 },
});
