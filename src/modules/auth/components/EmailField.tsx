import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../../common/ui';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
