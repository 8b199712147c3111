import type { TextStyle } from 'react-native';
import type { Day } from '../../domain/time/calendar';

/** The platform's own way to pick a date, drawn inside a field's frame. */
export interface DayInputProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  earliest?: Day;
  latest?: Day;
  textStyle: Pick<TextStyle, 'fontFamily' | 'fontSize'> & { color: string };
}
