import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import { Platform } from 'react-native';

import { useServices } from '@/device/services';
import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { useAnnouncement } from '@/ui/use-announcement';

import { KeptCard } from './kept-card';
import { useCardPhoto } from './queries';
import { useOpenCamera } from './use-open-camera';

export function HealthCardScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Health card`} pushed>
      <HealthCard />
    </HealthGate>
  );
}

function HealthCard() {
  const { t } = useLingui();
  const name = useRelative().displayName;
  const photo = useCardPhoto();
  const camera = useOpenCamera();

  return (
    <Screen title={t`Health card`}>
      {photo.data && <KeptCard photo={photo.data} onReplace={camera.open} />}
      {photo.data === null && (
        <EmptyState
          icon={IdCard}
          title={t`Keep the card at hand`}
          text={t`Take a photo of ${name}'s health insurance card, to show or read out at a visit.`}
        >
          <Button icon={Camera} label={t`Take a photo`} onPress={camera.open} />
        </EmptyState>
      )}
      {camera.isRefused && <CameraGuide />}
      <ErrorBanner error={photo.error ?? camera.error} />
      <Banner
        icon={Lock}
        text={t`The photo stays on this phone. It is never uploaded, backed up or put in the doctor summary.`}
      />
    </Screen>
  );
}

function CameraGuide() {
  const { t } = useLingui();
  const { links } = useServices();
  const title = t`No access to the camera`;
  const steps =
    Platform.OS === 'android'
      ? t`Open Settings, choose Permissions, then Camera, and allow it. Then come back here.`
      : t`Open Settings and turn on Camera. Then come back here.`;
  useAnnouncement(title);

  return (
    <Banner tone="warning" icon={CameraOff} title={title} text={steps}>
      <Button variant="secondary" label={t`Open Settings`} onPress={links.openSettings} />
    </Banner>
  );
}
