import { spacedCode } from '@companion/core/link-codes';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';

import { useServices } from '@/device/services';
import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useAnnouncement } from '@/ui/use-announcement';

import { PhoneCode } from './phone-code';
import { usePhoneCode } from './queries';
import { ShareButton } from './share-button';
import { Steps } from './steps';

export function LinkScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Link the phone`} pushed>
      <LinkPhone />
    </HealthGate>
  );
}

function LinkPhone() {
  const { t } = useLingui();
  const router = useRouter();
  const { displayName: name, deviceId } = useRelative();
  const issued = usePhoneCode('link');

  if (issued.data && deviceId && deviceId !== issued.data.deviceIdBefore) return <Linked />;
  return (
    <Screen title={t`Link the phone`}>
      {!!deviceId && (
        <Banner
          text={t`${name} already has a linked phone. The one that takes this code will replace it.`}
        />
      )}
      <Steps
        steps={[
          t`Install this app on ${name}'s phone.`,
          t`Open it there and choose “I received a code”.`,
          t`Read out this code, or share it as a link.`,
        ]}
      />
      <PhoneCode query={issued}>
        {issued.data && <ShareLink linkCode={issued.data.code} />}
      </PhoneCode>
      <Button variant="quiet" label={t`Do this later`} onPress={() => router.back()} />
    </Screen>
  );
}

function ShareLink({ linkCode }: { linkCode: string }) {
  const { t } = useLingui();
  const link = `${useServices().server.url}/enter-code/${linkCode}`;
  const code = spacedCode(linkCode);

  return (
    <ShareButton
      label={t`Share a link`}
      message={t`Your code for Elderly Care Companion is ${code}. It works for 15 minutes. Tap here to use it: ${link}`}
    />
  );
}

function Linked() {
  const { t } = useLingui();
  const router = useRouter();
  const { haptics } = useServices();
  const name = useRelative().displayName;
  useAnnouncement(t`Linked`);
  useEffect(() => {
    haptics.success();
  }, [haptics]);

  return (
    <Screen
      title={t`Link the phone`}
      footer={<Button label={t`Continue`} onPress={() => router.back()} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t`Linked`}
        text={t`If the phone asks to turn on reminders, tell ${name} to say yes, so that it rings for each dose.`}
      />
    </Screen>
  );
}
