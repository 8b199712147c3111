import type { ReactElement } from 'react';
import type { Amount } from '../../../../domain/money/amounts';
import { decimalsOf } from '../../../../domain/money/currency';
import type { Bound } from '../../hooks/useFields';
import type { FieldProps } from './Field';
import { OptionalNumberField } from './NumberField';

type Props = FieldProps & { currency: string; placeholder?: string };

export function OptionalMoneyField({
  currency,
  ...field
}: Props & Bound<Amount | null>): ReactElement {
  const decimals = decimalsOf(currency);
  return (
    <OptionalNumberField
      aside={currency}
      {...field}
      decimals={decimals}
      fewestDecimals={decimals}
    />
  );
}

export function MoneyField(props: Props & Bound<Amount>): ReactElement {
  return <OptionalMoneyField {...props} onChange={amount => props.onChange(amount ?? NaN)} />;
}
