import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, EvenGrid, IconTile, TapCard, Txt, type IconType } from '../../../common/ui';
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
    <TapCard onPress={onPress} style={[styles.tile, !narrow && styles.inLine]}>
      <IconTile icon={icon} mood={mood} />
      <Column gap="none" grow={!narrow}>
        <Txt kind="heading">{title}</Txt>
        <Txt kind="small">{caption ?? '…'}</Txt>
      </Column>
    </TapCard>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { wide, narrow } = useLayout();
  return (
    <EvenGrid balanced columns={wide ? 4 : narrow ? 2 : 3}>
      {children}
    </EvenGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.ms },
  inLine: { flexDirection: 'row', alignItems: 'center' },
});
