import { useState } from 'react';
import { fromTypedDecimal, toDecimalText } from '../../../../domain/money/decimalText';

const DECIMAL_MARK = new Intl.NumberFormat().format(0.5).includes(',') ? ',' : '.';

/**
 * Edits a scaled whole number as text. Blank is null, and unreadable text is NaN, which every
 * schema refuses. What was typed stays as typed until the value is changed from outside.
 */
export function useTypedNumber(
  value: number | null,
  onChange: (value: number | null) => void,
  decimals = 0,
  fewestDecimals = 0,
): [text: string, onChangeText: (text: string) => void] {
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  const written =
    value === null || Number.isNaN(value)
      ? ''
      : toDecimalText(value, decimals, fewestDecimals).replace('.', DECIMAL_MARK);

  const onChangeText = (text: string): void => {
    const read = text.trim() ? (fromTypedDecimal(text, decimals, DECIMAL_MARK) ?? NaN) : null;
    setTyped({ text, value: read });
    onChange(read);
  };
  const isCurrent = typed !== null && Object.is(typed.value ?? NaN, value ?? NaN);
  return [isCurrent ? typed.text : written, onChangeText];
}
