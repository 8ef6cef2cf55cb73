import { passwordChangeSchema, type PasswordChange } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { FormScreen } from '@/ui/form-screen';
import { PasswordField } from '@/ui/password-field';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { useSchemaForm } from '@/ui/use-schema-form';

import { leadsOn, NewPasswordField } from './fields';
import { useAccountCalls } from './queries';

export function PasswordScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const calls = useAccountCalls();
  const form = useSchemaForm(passwordChangeSchema, { password: '', newPassword: '' });

  async function save(change: PasswordChange) {
    await calls.changePassword(change);
    toast(t`Password changed`);
    router.back();
  }

  return (
    <FormScreen title={t`Password`} form={form} submitLabel={t`Save`} onSubmit={save}>
      <Text>
        {t`Changing it signs you out everywhere but here. Your relative's phone stays linked.`}
      </Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t`Current password`}
        {...leadsOn(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField control={form.control} name="newPassword" label={t`New password`} />
    </FormScreen>
  );
}
