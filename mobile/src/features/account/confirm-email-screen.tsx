import { emailConfirmationSchema } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { FormScreen } from '@/ui/form-screen';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { useSchemaForm } from '@/ui/use-schema-form';

import { MailedCodeField } from './fields';
import { useAccountCalls } from './queries';
import { ResendButton } from './resend-button';
import { WithAccount } from './with-account';

export function ConfirmEmailScreen() {
  const { t } = useLingui();
  return (
    <WithAccount title={t`Confirm e-mail`}>{({ email }) => <CodeForm email={email} />}</WithAccount>
  );
}

function CodeForm({ email }: { email: string }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const calls = useAccountCalls();
  const form = useSchemaForm(emailConfirmationSchema, { code: '' });

  async function confirm({ code }: { code: string }) {
    await calls.confirmEmail(code);
    toast(t`Your address is confirmed`);
    router.back();
  }

  return (
    <FormScreen
      title={t`Confirm e-mail`}
      form={form}
      submitLabel={t`Confirm`}
      onSubmit={confirm}
      askBeforeLeaving={false}
      footer={<ResendButton send={calls.sendConfirmation} />}
    >
      <Text>{t`Enter the code that we sent to ${email}. If that was a while ago, ask for a new one.`}</Text>
      <MailedCodeField control={form.control} name="code" />
    </FormScreen>
  );
}
