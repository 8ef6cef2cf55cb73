import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { AppName } from './app-name';
import { CodeChoice } from './code-choice';
import { TwoHomes } from './two-homes';

/** The two choices are pinned, so that no text size pushes them out of sight. */
export function WelcomeScreen() {
  const { t } = useLingui();
  const router = useRouter();

  const choices = (
    <Column>
      <Button label={t`I am the caregiver`} onPress={() => router.push('/sign-in')} />
      <CodeChoice onPress={() => router.push('/enter-code')} />
    </Column>
  );

  return (
    <Screen footer={choices}>
      <AppName />
      <TwoHomes />
      <Column gap="sm">
        <Text variant="largeTitle" center>{t`Close, even from afar`}</Text>
        <Text center>{t`One tap confirms each dose, and the family knows at once.`}</Text>
        <Text variant="detail" tone="quiet" center>
          {t`Free. No adverts. No location tracking.`}
        </Text>
      </Column>
    </Screen>
  );
}
