import { registrationSchema, type Registration } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';

import { useSession } from '@/api/session';
import { useServices } from '@/device/services';
import { EmailField, leadsOn, NameField, NewPasswordField } from '@/features/account/fields';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useSignInCalls } from './queries';

export function SignUpScreen() {
  const { t } = useLingui();
  const { links, locale, server } = useServices();
  const session = useSession();
  const calls = useSignInCalls();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { language } = locale;
  const form = useSchemaForm(registrationSchema, {
    displayName: '',
    email,
    password: '',
    language,
  });
  const { control, setFocus } = form;

  async function signUp(registration: Registration) {
    const { token } = await calls.register(registration);
    await session.signIn(token);
  }

  const openPolicy = () => links.open(`${server.url}/privacy?language=${language}`);

  return (
    <FormScreen
      title={t`New account`}
      form={form}
      submitLabel={t`Create my account`}
      onSubmit={signUp}
      askBeforeLeaving={false}
      footer={<Button variant="quiet" label={t`Privacy policy`} onPress={openPolicy} />}
    >
      <NameField control={control} name="displayName" {...leadsOn(() => setFocus('email'))} />
      <EmailField
        control={control}
        name="email"
        hint={t`For signing in, and in case you forget your password.`}
        {...leadsOn(() => setFocus('password'))}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t`Choose a password`}
        returnKeyType="go"
        onSubmitEditing={() => void form.submit(signUp)()}
      />
    </FormScreen>
  );
}
