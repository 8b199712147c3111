import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fromPoints, toPoints, type LengthUnit } from '../../../../domain/templates/trim';
import { UNIT_DECIMALS } from '../../../../domain/templates/trimWords';
import type { Bound } from '../../../common/hooks/useFields';
import { TextField, Txt } from '../../../common/ui';
import { SMALLEST_TARGET, space } from '../../../theme';

interface Props extends Bound<number> {
  label: string;
  /** With a unit of length, the value and its limits are in points. */
  unit: LengthUnit | 'pt' | '%' | '×';
  min: number;
  max: number;
}

const NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

/** An exact number. Each good value applies as it is typed, and a bad one never leaves the field. */
export function MeasureField({ label, unit, min, max, value, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState<{ text: string; value: number; good: boolean } | null>(null);
  const isLength = unit === 'mm' || unit === 'in';
  const written = (number: number): string =>
    (Number((isLength ? fromPoints(number, unit) : number).toFixed(6)) || 0).toLocaleString(
      undefined,
      {
        maximumFractionDigits: isLength ? UNIT_DECIMALS[unit] : 2,
        useGrouping: false,
        numberingSystem: 'latn',
      },
    );

  function type(text: string): void {
    const plain = text.trim().replace(',', '.').replace('−', '-');
    const number = NUMBER.test(plain) ? Number(plain) : NaN;
    const read = isLength ? toPoints(number, unit) : number;
    const good = read >= min && read <= max;
    setTyped({ text, value: good ? read : value, good });
    if (good) onChange(read);
  }

  const current = typed?.value === value ? typed : null;
  return (
    <View style={styles.share}>
      <TextField
        label={label}
        value={current?.text ?? written(value)}
        onChange={type}
        onFocusChange={() => setTyped(null)}
        error={current?.good === false ? `Enter ${written(min)} to ${written(max)}` : undefined}
        // The decimal keypad has no minus sign on iOS.
        inputMode={min < 0 ? 'text' : 'decimal'}
        autoCorrect={false}
        frameStyle={FRAME}
        after={<Txt kind="small">{unit}</Txt>}
      />
    </View>
  );
}

const FRAME = { minHeight: SMALLEST_TARGET + 2, gap: 0, paddingLeft: space.ms, paddingRight: 10 };
const styles = StyleSheet.create({ share: { flex: 1, minWidth: 0 } });
