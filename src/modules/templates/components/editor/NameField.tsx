import { useState, type ReactElement } from 'react';
import { nameField } from '../../../../../domain/fields';
import type { Bound } from '../../../../common/hooks/useFields';
import { TextField } from '../../../../common/ui';

/** A name that applies as it is typed. Left blank, it goes back to the last good one. */
export function NameField({
  label,
  value,
  onChange,
}: Bound<string> & { label: string }): ReactElement {
  const [refused, setRefused] = useState<{ text: string; reason: string } | null>(null);
  return (
    <TextField
      label={label}
      value={refused?.text ?? value}
      error={refused?.reason}
      onFocusChange={() => setRefused(null)}
      onChange={text => {
        const reason = nameField.safeParse(text).error?.issues[0]?.message;
        setRefused(reason ? { text, reason } : null);
        if (!reason) onChange(text);
      }}
    />
  );
}
