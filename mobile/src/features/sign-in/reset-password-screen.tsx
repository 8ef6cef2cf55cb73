import {
  passwordResetSchema,
  resetRequestSchema,
  type PasswordReset,
} from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmailField, MailedCodeField, NewPasswordField } from '@/features/account/fields';
import { ResendButton } from '@/features/account/resend-button';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Text } from '@/ui/text';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useSignInCalls } from './queries';
import { SecondStep } from './second-step';
import { useAdmission } from './use-admission';

export function ResetPasswordScreen() {
  const { t } = useLingui();
  const calls = useSignInCalls();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm(resetRequestSchema, { email: params.email ?? '' });
  const [mailedTo, setMailedTo] = useState<string | null>(null);

  async function sendCode({ email }: { email: string }) {
    await calls.requestReset(email);
    setMailedTo(email);
  }

  if (mailedTo) return <NewPassword email={mailedTo} onStartAgain={() => setMailedTo(null)} />;

  const skipSending = form.submit(({ email }) => setMailedTo(email));
  return (
    <FormScreen
      title={t`Reset password`}
      form={form}
      submitLabel={t`Send me a code`}
      onSubmit={sendCode}
      askBeforeLeaving={false}
      footer={<Button variant="quiet" label={t`I already have a code`} onPress={skipSending} />}
    >
      <Text>
        {t`We'll e-mail you a code for choosing a new password. Your relative's phone stays linked, and its reminders carry on.`}
      </Text>
      <EmailField control={form.control} name="email" />
    </FormScreen>
  );
}

function NewPassword({ email, onStartAgain }: { email: string; onStartAgain: () => void }) {
  const { t } = useLingui();
  const calls = useSignInCalls();
  const { admit, challenge } = useAdmission();
  const form = useSchemaForm(passwordResetSchema, { email, code: '', newPassword: '' });

  if (challenge) return <SecondStep challenge={challenge} onExpired={onStartAgain} />;

  return (
    <FormScreen
      title={t`Reset password`}
      form={form}
      submitLabel={t`Save and sign in`}
      onSubmit={async (reset: PasswordReset) => admit(await calls.resetPassword(reset))}
      askBeforeLeaving={false}
      footer={<ResendButton send={() => calls.requestReset(email)} />}
    >
      <Text>{t`If ${email} is the confirmed address of an account, a code is on its way.`}</Text>
      <MailedCodeField control={form.control} name="code" />
      <NewPasswordField control={form.control} name="newPassword" label={t`New password`} />
    </FormScreen>
  );
}
