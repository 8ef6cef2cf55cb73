import { MAILED_CODE_MINUTES, SHORTEST_PASSWORD } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import type { FieldValues } from 'react-hook-form';

import { PasswordField } from '@/ui/password-field';
import { TextField, type TextFieldProps } from '@/ui/text-field';

// The fields that sign-in and the account share, each with its keyboard and autofill.

type Props<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'>;

/** Makes a field's return key lead to the next field, with the keyboard left open. */
export function leadsOn(focusNext: () => void) {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext } as const;
}

export function NameField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Your name`}
      hint={t`As your relative knows you. Their phone shows it.`}
      autoComplete="given-name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useLingui();
  return (
    <TextField
      label={t`E-mail`}
      keyboardType="email-address"
      autoComplete="email"
      // iOS files a saved password under the field that is marked as the user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useLingui();
  const minimum = SHORTEST_PASSWORD;
  return (
    <PasswordField
      hint={t`At least ${minimum} characters. Try three random words.`}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function MailedCodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useLingui();
  const minutes = MAILED_CODE_MINUTES;
  return (
    <TextField
      label={t`Code from the e-mail`}
      hint={t`It works for ${minutes} minutes. If you don't see it, look in your spam folder.`}
      keyboardType="number-pad"
      autoComplete="email-otp"
      textContentType="oneTimeCode"
      {...props}
    />
  );
}

export function AuthenticatorCodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Six-digit code`}
      keyboardType="number-pad"
      autoComplete="2fa-app-otp"
      textContentType="oneTimeCode"
      {...props}
    />
  );
}
