import type { ReactElement } from 'react';
import type { Bound } from '../../hooks/useFields';
import type { FieldProps } from './Field';
import { TextField } from './TextField';
import { useTypedNumber } from './useTypedNumber';

interface Props extends FieldProps {
  /** The value is a whole number scaled by this many decimals, as amounts and prices are. */
  decimals?: number;
  fewestDecimals?: number;
  placeholder?: string;
}

/** Blank is null. */
export function OptionalNumberField(props: Props & Bound<number | null>): ReactElement {
  const { value, onChange, decimals, fewestDecimals, ...field } = props;
  const [text, onChangeText] = useTypedNumber(value, onChange, decimals, fewestDecimals);
  const inputMode = decimals ? 'decimal' : 'numeric';
  return <TextField {...field} value={text} onChange={onChangeText} inputMode={inputMode} />;
}

export function NumberField(props: Props & Bound<number>): ReactElement {
  return <OptionalNumberField {...props} onChange={value => props.onChange(value ?? NaN)} />;
}
