import { enteredCodeSchema } from '@companion/core/link-codes';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { useAccount, useHasConsent } from '@/features/account/queries';
import { useSharedCode } from '@/features/linking/use-shared-code';
import { useChooseRelative } from '@/features/relatives/current-relative';
import { useRelativeCalls } from '@/features/relatives/queries';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';
import { useSchemaForm } from '@/ui/use-schema-form';

export function JoinScreen() {
  const sharedCode = useSharedCode();
  return <JoinForm key={sharedCode} sharedCode={sharedCode} />;
}

function JoinForm({ sharedCode }: { sharedCode: string }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const calls = useRelativeCalls();
  const chooseRelative = useChooseRelative();
  const form = useSchemaForm(enteredCodeSchema, { code: sharedCode });

  async function join({ code }: { code: string }) {
    const { id, displayName: name } = await calls.join(code);
    chooseRelative(id);
    toast(t`You joined ${name}'s care circle`);
    router.dismissTo('/today');
  }

  return (
    <FormScreen
      title={t`Join a care circle`}
      form={form}
      submitLabel={t`Join`}
      onSubmit={join}
      askBeforeLeaving={false}
    >
      <ConsentNeeded />
      <Text tone="quiet">{t`Ask whoever added your relative for an invitation. They'll find it in More, under Care circle.`}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t`Invitation code`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

function ConsentNeeded() {
  const { t } = useLingui();
  const router = useRouter();
  const account = useAccount().data;

  if (useHasConsent() || !account) return null;
  return (
    <Banner tone="warning" text={t`Health data needs your consent first.`}>
      <Button
        variant="secondary"
        label={t`Review consent`}
        onPress={() => router.push('/consent')}
      />
    </Banner>
  );
}
