import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { formatCount } from '../../domain/words';
import { useLayout } from '../common/hooks/useLayout';
import { Pill, Tap, Txt, type IconType } from '../common/ui';
import { corner, makeStyles, space, useTheme, type Mood } from '../theme';

interface Props {
  icon: IconType;
  label: string;
  onPress: () => void;
  current?: boolean;
  count: number;
  countMood?: Mood;
}

export function TabButton({
  icon: Icon,
  label,
  onPress,
  current,
  count,
  countMood,
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { wide } = useLayout();
  const ink = current ? 'brandText' : 'quiet';
  const icon = <Icon size={20} color={theme[ink]} />;
  const badge = count > 0 && <Pill label={formatCount(count)} mood={countMood} />;
  return (
    <Tap
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-current={current ? 'page' : undefined}
      // Native has no aria-current, and a browser allows no selected state on a button.
      accessibilityState={Platform.select({ native: { selected: current } })}
      onPress={onPress}
      style={wide ? [styles.inSidebar, current && styles.current] : styles.inBottomBar}
    >
      {wide ? (
        <>
          {icon}
          <Txt kind="strong" ink={ink} numberOfLines={1} grow style={!current && styles.resting}>
            {label}
          </Txt>
          {badge}
        </>
      ) : (
        <>
          <View style={[styles.capsule, current && styles.current]}>
            {icon}
            <View style={styles.badge}>{badge}</View>
          </View>
          <Txt kind="tiny" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Txt>
        </>
      )}
    </Tap>
  );
}

const useStyles = makeStyles(theme => ({
  inSidebar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.ms,
    borderRadius: corner.md,
  },
  inBottomBar: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  current: { backgroundColor: theme.brandTint },
  resting: { fontWeight: '500' },
  capsule: { paddingHorizontal: space.md, paddingVertical: 5, borderRadius: corner.pill },
  badge: { position: 'absolute', top: -6, left: 32, flexDirection: 'row', width: 60 },
}));
