import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          icon={shown ? EyeOff : Eye}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
