import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRIM_PRESETS, trimSchema, type Trim } from '../../../../domain/templates/trim';
import { formatTrim } from '../../../../domain/templates/trimWords';
import type { Bound } from '../../../common/hooks/useFields';
import { IconButton, ListPicker, optionsOf, Row, Segments } from '../../../common/ui';
import { limitsOf } from '../services/limitsOf';
import { MeasureField } from './MeasureField';

const PRESETS = Object.entries(TRIM_PRESETS).map(([label, value]) => ({
  label,
  value,
  detail: formatTrim(value),
}));
const UNITS = optionsOf({ in: 'Inches', mm: 'Millimetres' });

const turned = (trim: Trim): Trim => ({ ...trim, width: trim.height, height: trim.width });
const isSameSize = (a: Trim, b: Trim): boolean =>
  Math.hypot(a.width - b.width, a.height - b.height) < 0.1;

export function TrimFields({ value: trim, onChange }: Bound<Trim>): ReactElement {
  const side = (label: string, name: 'width' | 'height'): ReactElement => (
    <MeasureField
      {...limitsOf(trimSchema.shape[name])}
      label={label}
      unit={trim.unit}
      value={trim[name]}
      onChange={length => onChange({ ...trim, [name]: length })}
    />
  );
  return (
    <>
      <ListPicker
        label="Trim size"
        placeholder="Custom"
        options={PRESETS}
        isChosen={preset => isSameSize(preset, trim) || isSameSize(turned(preset), trim)}
        onChoose={onChange}
      />
      <Row gap="xs" align="flex-start">
        {side('Trim width', 'width')}
        <View style={styles.swap}>
          <IconButton
            label="Swap width and height"
            icon={ArrowLeftRight}
            onPress={() => onChange(turned(trim))}
          />
        </View>
        {side('Trim height', 'height')}
      </Row>
      <Segments
        label="Units"
        options={UNITS}
        value={trim.unit}
        onChange={unit => onChange({ ...trim, unit })}
      />
    </>
  );
}

const styles = StyleSheet.create({ swap: { paddingTop: 23 } });
