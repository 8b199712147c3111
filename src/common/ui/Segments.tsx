import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bound } from '../hooks/useFields';
import type { Option } from './Chips';
import type { IconType } from './IconTile';
import { Tap } from './Tap';
import { Txt } from './Txt';
import { Row } from './layout';
import { corner, makeStyles, SMALLEST_TARGET, useTheme } from '../../theme';

interface Props<Value> extends Bound<Value> {
  label: string;
  /** With an icon, an option's label is only for screen readers. */
  options: (Option<Value> & { icon?: IconType })[];
  /** `floating` stands on the grey stage, and `inset` in a panel. */
  look?: 'inset' | 'floating';
}

/** A few options in one bar, for panels where chips would take too much room. */
export function Segments<Value>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, look = 'inset' } = props;
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles[look]}>
      {options.map(({ icon: Icon, ...option }) => {
        const chosen = option.value === value;
        const ink = chosen ? 'brandText' : 'quiet';
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, look === 'inset' && styles.even]}
          >
            <View style={[styles.face, styles[`${look}Face`], chosen && styles[`${look}Chosen`]]}>
              {Icon ? (
                <Icon size={18} color={theme[ink]} />
              ) : (
                <Txt kind="label" ink={ink} numberOfLines={1}>
                  {option.label}
                </Txt>
              )}
            </View>
          </Tap>
        );
      })}
    </Row>
  );
}

export function ToggleButton(
  props: Bound<boolean> & { label: string; icon: IconType },
): ReactElement {
  const { label, icon: Icon, value, onChange } = props;
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.face, value && styles.floatingChosen]}>
        <Icon size={18} color={value ? theme.brandText : theme.quiet} />
      </View>
    </Tap>
  );
}

const RIM = 3;

const useStyles = makeStyles(theme => ({
  inset: { borderRadius: corner.md, backgroundColor: theme.well },
  floating: { borderRadius: corner.pill, backgroundColor: theme.card },
  target: { minWidth: SMALLEST_TARGET, padding: RIM },
  even: { flex: 1 },
  face: {
    minHeight: SMALLEST_TARGET - 2 * RIM,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  insetFace: { borderRadius: corner.md - RIM },
  floatingFace: { paddingHorizontal: 14 },
  insetChosen: { backgroundColor: theme.card },
  floatingChosen: { backgroundColor: theme.brandTint },
}));
