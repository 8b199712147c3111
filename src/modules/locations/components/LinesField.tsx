import type { ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { TextField, type FieldProps } from '../../../common/ui';

const FOUR_LINES = { minHeight: 104 };

/** A list of texts, typed one to a line. */
export function LinesField({
  value,
  onChange,
  ...field
}: FieldProps & Bound<string[]>): ReactElement {
  return (
    <TextField
      {...field}
      multiline
      frameStyle={FOUR_LINES}
      value={value.join('\n')}
      onChange={text => onChange(text.split('\n'))}
    />
  );
}
