import { authenticatorCodeSchema, type Authenticator } from '@companion/core/two-factor';
import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';

import { useServices } from '@/device/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Section } from '@/ui/section';
import { useSchemaForm } from '@/ui/use-schema-form';

import { AuthenticatorCodeField } from '../fields';
import { useTwoFactorCalls } from './queries';
import { SecretCard } from './secret-card';

interface Props {
  authenticator: Authenticator;
  onTurnedOn: (recoveryCodes: string[]) => void;
}

export function SetUp({ authenticator, onTurnedOn }: Props) {
  const { t } = useLingui();
  const calls = useTwoFactorCalls();
  const form = useSchemaForm(authenticatorCodeSchema, { code: '' });

  return (
    <FormScreen
      title={t`Two-step verification`}
      form={form}
      submitLabel={t`Turn on`}
      onSubmit={({ code }) => calls.finishSetUp(code).then(onTurnedOn)}
      askBeforeLeaving={false}
    >
      <Section title={t`1. Add it to your authenticator`}>
        <OpenAuthenticator uri={authenticator.uri} />
        <SecretCard {...authenticator} />
      </Section>
      <Section title={t`2. Enter the code that it shows`}>
        <AuthenticatorCodeField control={form.control} name="code" />
      </Section>
    </FormScreen>
  );
}

function OpenAuthenticator({ uri }: { uri: string }) {
  const { t } = useLingui();
  const { links } = useServices();
  const [hasApp, setHasApp] = useState(true);

  return (
    <>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t`Open my authenticator app`}
        onPress={() => links.open(uri).then(setHasApp)}
      />
      {!hasApp && (
        <Banner
          tone="warning"
          text={t`This phone has no authenticator app. Install one, or copy the key into your password app.`}
        />
      )}
    </>
  );
}
