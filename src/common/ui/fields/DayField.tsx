import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { Day } from '../../../../domain/time/calendar';
import { appServices } from '../../../services/appServices';
import { inputText, space, useTheme } from '../../../theme';
import type { Bound } from '../../hooks/useFields';
import { IconButton } from '../Button';
import { Field, useFieldFrame, type FieldProps } from './Field';

type Props = FieldProps & Bound<Day | null> & { earliest?: Day; latest?: Day };

export function DayField({ value, onChange, earliest, latest, ...field }: Props): ReactElement {
  const { DayInput } = appServices();
  const theme = useTheme();
  const frame = useFieldFrame(field);
  return (
    <Field {...field}>
      <View style={[frame, value === null && { paddingRight: space.ms }]}>
        {/* A browser draws its own calendar icon. */}
        {Platform.OS !== 'web' && <Calendar size={20} color={theme.text} />}
        <DayInput
          label={field.label}
          value={value}
          onChange={onChange}
          earliest={earliest}
          latest={latest}
          textStyle={{ ...inputText, color: value ? theme.text : theme.quiet }}
        />
        {value !== null && (
          <IconButton label="Clear date" icon={X} onPress={() => onChange(null)} />
        )}
      </View>
    </Field>
  );
}
