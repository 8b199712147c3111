import { useState, type ReactElement } from 'react';
import type { Bound } from '../../../../common/hooks/useFields';
import { TextField } from '../../../../common/ui';

export function ChoicesField({
  value,
  onChange,
  error,
}: Bound<string[] | undefined>): ReactElement {
  const [text, setText] = useState(value?.join('\n') ?? '');
  return (
    <TextField
      label="Choices"
      hint="One on each line."
      multiline
      error={error}
      value={text}
      onChange={typed => {
        setText(typed);
        onChange([...new Set(typed.split('\n').map(line => line.trim()))].filter(Boolean));
      }}
    />
  );
}
