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
    <TapCard onPress={onPress} style={[styles.tile, narrow && styles.tight]}>
      <IconTile icon={icon} mood={mood} size={narrow ? 36 : undefined} />
      <Column gap="none" grow>
        <Txt kind={narrow ? 'strong' : 'heading'}>{title}</Txt>
        <Txt kind="small">{caption ?? '…'}</Txt>
      </Column>
    </TapCard>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { wide, narrow } = useLayout();
  return (
    <EvenGrid balanced gap={narrow ? 'sm' : 'md'} columns={wide ? 4 : narrow ? 2 : 3}>
      {children}
    </EvenGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms },
  tight: { gap: space.sm, padding: space.ms, paddingRight: space.xs },
});
