import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconType } from './IconTile';
import { TapCard } from './Tap';
import { Txt } from './Txt';
import { corner, space, useTheme } from '../../theme';

interface Props {
  icon: IconType;
  title: string;
  after?: ReactNode;
  onPress: () => void;
}

/** The way between an order and its invoice. */
export function LinkCard({ icon: Icon, title, after, onPress }: Props): ReactElement {
  const theme = useTheme();
  return (
    <TapCard style={styles.link} onPress={onPress}>
      <Icon size={20} color={theme.brandText} />
      <Txt kind="strong" grow>
        {title}
      </Txt>
      {after}
      <ChevronRight size={20} color={theme.quiet} />
    </TapCard>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.ms,
    borderRadius: corner.md,
  },
});
