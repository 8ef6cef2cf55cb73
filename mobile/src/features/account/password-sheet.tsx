import { passwordCheckSchema } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';

import { ConfirmSheet } from '@/ui/confirm-sheet';
import { PasswordField } from '@/ui/password-field';
import { useSchemaForm } from '@/ui/use-schema-form';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'busy' | 'error' | 'onConfirm'> {
  /** Does the deed, and usually closes the sheet. What it throws is shown in the sheet. */
  onConfirm: (password: string) => Promise<unknown>;
}

/** A confirmation that asks for the caregiver's password, and forgets it on closing. */
export function PasswordSheet(props: Props) {
  return props.visible ? <OpenPasswordSheet {...props} /> : null;
}

function OpenPasswordSheet({ onConfirm, children, ...sheet }: Props) {
  const { t } = useLingui();
  const form = useSchemaForm(passwordCheckSchema, { password: '' });
  const { errors, isSubmitting } = form.formState;
  const confirm = form.submit(({ password }) => onConfirm(password));

  return (
    <ConfirmSheet {...sheet} busy={isSubmitting} error={errors.root?.message} onConfirm={confirm}>
      {children}
      <PasswordField control={form.control} name="password" label={t`Your password`} />
    </ConfirmSheet>
  );
}
