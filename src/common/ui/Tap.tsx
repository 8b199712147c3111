import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { corner, makeStyles, space } from '../../theme';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything pressable that is not a Button. It dims while pressed. */
export function Tap({ style, ...pressable }: TapProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.off]}
    />
  );
}

export function TapCard({ chosen, style, ...tap }: TapProps & { chosen?: boolean }): ReactElement {
  const styles = useStyles();
  return <Tap {...tap} style={[styles.card, chosen && styles.chosen, style]} />;
}

const useStyles = makeStyles(theme => ({
  pressed: { opacity: 0.7 },
  off: { opacity: 0.4 },
  card: {
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.brandText, boxShadow: `inset 0 0 0 1px ${theme.brandText}` },
}));
