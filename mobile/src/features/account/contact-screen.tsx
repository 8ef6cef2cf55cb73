import {
  contactSchema,
  email as emailSchema,
  type Account,
  type Contact,
} from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/ui/form-screen';
import { PasswordField } from '@/ui/password-field';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';
import { useSchemaForm } from '@/ui/use-schema-form';

import { EmailField, NameField } from './fields';
import { useAccountCalls } from './queries';
import { WithAccount } from './with-account';

export function ContactScreen() {
  const { t } = useLingui();
  return (
    <WithAccount title={t`Contact details`}>
      {(account) => <ContactForm account={account} />}
    </WithAccount>
  );
}

function ContactForm({ account: { displayName, email, phone } }: { account: Account }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const calls = useAccountCalls();
  const form = useSchemaForm(contactSchema, { displayName, email, phone, password: '' });
  const { control } = form;
  const changesEmail = emailSchema.safeParse(useWatch({ control, name: 'email' })).data !== email;

  async function save(contact: Contact) {
    await calls.saveContact(contact);
    toast(t`Contact details saved`);
    if (changesEmail) router.replace('/account/confirm-email');
    else router.back();
  }

  return (
    <FormScreen title={t`Contact details`} form={form} submitLabel={t`Save`} onSubmit={save}>
      <NameField control={control} name="displayName" />
      <TextField
        control={control}
        name="phone"
        label={t`Your phone number (optional)`}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <EmailField control={control} name="email" />
      {changesEmail && (
        <PasswordField
          control={control}
          name="password"
          label={t`Your password`}
          hint={t`Needed to change your address. We'll e-mail a code to the new one.`}
        />
      )}
    </FormScreen>
  );
}
