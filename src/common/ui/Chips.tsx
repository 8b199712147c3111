import { useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { corner, makeStyles, SMALLEST_TARGET } from '../../theme';
import { Row } from './layout';
import { Strip } from './Strip';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Options from a table of names, such as `ROLE_NAMES`. */
export function optionsOf<Value extends string>(
  names: Record<Value, string>,
  values: readonly Value[] = Object.keys(names) as Value[],
): Option<Value>[] {
  return values.map(value => ({ value, label: names[value] }));
}

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  ref?: Ref<View>;
}

export function Chip({ label, chosen, onPress, role = 'radio', ref }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false}>
      <Tap
        role={role}
        aria-checked={chosen}
        onPress={onPress}
        style={[styles.chip, chosen && styles.chosen]}
      >
        <Txt kind="control" ink={chosen ? 'onBrand' : 'text'} numberOfLines={1}>
          {label}
        </Txt>
      </Tap>
    </View>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, instead of wrapping. */
  scrolls?: boolean;
}

export function Chips<Value>(props: ChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, scrolls } = props;
  const chosenChip = useRef<View>(null);
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={!scrolls}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          ref={option.value === value ? chosenChip : null}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <Strip centreOn={chosenChip} position={options.findIndex(option => option.value === value)}>
      {chips}
    </Strip>
  );
}

const useStyles = makeStyles(theme => ({
  chip: {
    minHeight: SMALLEST_TARGET,
    maxWidth: 300,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  chosen: { backgroundColor: theme.brand, borderColor: theme.brand },
}));
