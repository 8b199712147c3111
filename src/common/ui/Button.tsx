import { Button as ThemedButton } from '@gluestack-ui/themed';
import { createContext, use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  CONTROL_HEIGHT,
  corner,
  SMALLEST_TARGET,
  space,
  useTheme,
  type Palette,
} from '../../theme';
import { useOnline } from '../api/connection';
import type { IconType } from './IconTile';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  solid: { fill: 'brand', edge: 'brand', ink: 'onBrand' },
  outline: { fill: 'card', edge: 'fieldBorder', ink: 'text' },
  soft: { fill: 'brandTint', edge: 'brandTint', ink: 'brandText' },
  quiet: { fill: 'well', edge: 'well', ink: 'text' },
  danger: { fill: 'danger', edge: 'danger', ink: 'card' },
} as const satisfies Record<string, Record<string, keyof Palette>>;

export type ButtonLook = keyof typeof LOOKS;

interface Props {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: IconType;
  small?: boolean;
  /** Takes the spare room in a row. */
  grow?: boolean;
  pending?: boolean;
  disabled?: boolean;
  /** It needs the server, so it is disabled offline. */
  online?: boolean;
}

/** Where it is true, a button that has an icon shows nothing else. */
export const IconsOnly = createContext(false);

export function Button(props: Props): ReactElement {
  const { label, onPress, look = 'solid', icon: Icon, small, grow, pending, disabled } = props;
  const theme = useTheme();
  const offline = !useOnline() && props.online;
  const { fill, edge, ink } = LOOKS[look];
  const iconOnly = use(IconsOnly) && Icon !== undefined;
  return (
    <ThemedButton
      onPress={() => onPress()}
      isDisabled={disabled || pending || offline}
      aria-label={label}
      aria-busy={pending}
      style={StyleSheet.flatten([
        styles.button,
        (small || iconOnly) && styles.small,
        grow && styles.grow,
        iconOnly && styles.round,
        { backgroundColor: theme[fill], borderColor: theme[edge] },
      ])}
    >
      {pending && <ActivityIndicator aria-hidden color={theme[ink]} />}
      {Icon && !pending && <Icon size={18} color={theme[ink]} />}
      {!iconOnly && (
        <Txt kind={small ? 'control' : 'strong'} ink={ink} centred style={styles.label}>
          {label}
        </Txt>
      )}
    </ThemedButton>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled'> {
  icon: IconType;
  /** Without one, only the icon shows. */
  look?: ButtonLook;
}

export function IconButton({
  label,
  icon: Icon,
  look,
  onPress,
  disabled,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const colours = look && LOOKS[look];
  const frame = colours && {
    backgroundColor: theme[colours.fill],
    borderColor: theme[colours.edge],
  };
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.round, frame]}
    >
      <Icon size={20} color={theme[colours?.ink ?? 'text']} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    gap: space.sm,
    borderRadius: corner.md,
  },
  small: { minHeight: SMALLEST_TARGET, paddingHorizontal: space.md, borderRadius: corner.pill },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  round: {
    width: SMALLEST_TARGET,
    height: SMALLEST_TARGET,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
