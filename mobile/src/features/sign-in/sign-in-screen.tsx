import { credentialsSchema, type Credentials } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { EmailField, leadsOn } from '@/features/account/fields';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form-screen';
import { Column } from '@/ui/layout';
import { PasswordField } from '@/ui/password-field';
import { Text } from '@/ui/text';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useSignInCalls } from './queries';
import { SecondStep } from './second-step';
import { useAdmission } from './use-admission';

export function SignInScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const calls = useSignInCalls();
  const { admit, challenge, dropChallenge } = useAdmission();
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });

  const signIn = async (credentials: Credentials) => admit(await calls.signIn(credentials));
  const openWithEmail = (pathname: string) =>
    router.push({ pathname, params: { email: form.getValues('email') } });

  if (challenge) return <SecondStep challenge={challenge} onExpired={dropChallenge} />;

  return (
    <FormScreen
      title={t`Sign in`}
      form={form}
      submitLabel={t`Sign in`}
      onSubmit={signIn}
      askBeforeLeaving={false}
      footer={
        <>
          <Button
            variant="quiet"
            label={t`Forgot your password?`}
            onPress={() => openWithEmail('/reset-password')}
          />
          <NewHere onSignUp={() => openWithEmail('/sign-up')} />
        </>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        {...leadsOn(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t`Password`}
        returnKeyType="go"
        onSubmitEditing={() => void form.submit(signIn)()}
      />
    </FormScreen>
  );
}

function NewHere({ onSignUp }: { onSignUp: () => void }) {
  const { t } = useLingui();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{t`First time here?`}</Text>
        <Text tone="quiet">{t`Only you need an account. Your relative never sees a password.`}</Text>
      </Column>
      <Button variant="secondary" label={t`Create an account`} onPress={onSignUp} />
    </Card>
  );
}
