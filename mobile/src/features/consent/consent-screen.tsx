import type { Account } from '@companion/core/accounts';
import { CONSENT_TOPICS } from '@companion/core/consent-text';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '@/features/account/queries';
import { Disclaimer } from '@/features/privacy/disclaimer';
import { PrivacyPassages } from '@/features/privacy/privacy-passages';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Loaded } from '@/ui/loaded';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { useAnswerConsent } from './queries';

export function ConsentScreen() {
  const { t } = useLingui();

  return (
    <Screen title={t`Consent`}>
      <Text>{t`To remind your relative and keep you informed, the app stores health data. It does so only if you agree.`}</Text>
      <PrivacyPassages topics={CONSENT_TOPICS} />
      <Disclaimer />
      <Loaded query={useAccount()}>{({ consent }) => <Answer earlier={consent} />}</Loaded>
    </Screen>
  );
}

function Answer({ earlier }: { earlier: Account['consent'] }) {
  const { t } = useLingui();
  const router = useRouter();
  const { mutate, isPending, variables, error } = useAnswerConsent();
  const [isFirstRun] = useState(earlier === null);
  const [agrees, setAgrees] = useState(earlier?.healthDataGranted ?? false);

  function leave() {
    if (router.canGoBack()) router.back();
    else router.replace('/today');
  }

  function goOn() {
    leave();
    if (isFirstRun) router.push('/relative/new');
  }

  function decline() {
    if (isFirstRun) mutate({ healthDataGranted: false }, { onSettled: leave });
    else leave();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t`I agree to this health data being stored`}
          detail={t`My relative agrees too, or I am entitled to decide for them.`}
          value={agrees}
          onChange={setAgrees}
        />
      </RowGroup>
      <ErrorBanner error={error} />
      <Button
        label={t`Continue`}
        disabled={!agrees || isPending}
        busy={isPending && variables.healthDataGranted}
        onPress={() => mutate({ healthDataGranted: true }, { onSuccess: goOn })}
      />
      <Button variant="quiet" label={t`Not now`} disabled={isPending} onPress={decline} />
    </>
  );
}
