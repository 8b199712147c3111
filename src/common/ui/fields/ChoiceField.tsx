import type { ReactElement } from 'react';
import type { Bound } from '../../hooks/useFields';
import { Chips, type Option } from '../Chips';
import { Field, type FieldProps } from './Field';

type Props<Value> = FieldProps & Bound<Value> & { options: Option<Value>[] };

/** One of a few options, all in view. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <Chips label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
