import type { CSSProperties, ReactElement } from 'react';
import type { DayInputProps } from '../dayInput';

/** Without a maximum, browsers accept years of six digits. */
const LAST_DAY = '9999-12-31';

export function WebDayInput(props: DayInputProps): ReactElement {
  const { label, value, onChange, earliest, latest = LAST_DAY, textStyle } = props;
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={earliest}
      max={latest}
      onChange={event => onChange(event.target.value || null)}
      style={{ ...bare, ...textStyle }}
    />
  );
}

const bare: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  background: 'none',
};
