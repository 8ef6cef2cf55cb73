import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useLingui();
  const [shown, setShown] = useState(false);

  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? t`Hide password` : t`Show password`}
          tone="neutral"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
