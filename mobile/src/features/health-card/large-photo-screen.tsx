import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';

import { useServices } from '@/device/services';
import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { StackHeader } from '@/ui/stack-header';

import { useCardPhoto } from './queries';
import { ZoomablePhoto } from './zoomable-photo';

export function LargePhotoScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Health card`} pushed>
      <StackHeader title={t`Health card`} />
      <LargePhoto />
    </HealthGate>
  );
}

function LargePhoto() {
  const { t } = useLingui();
  const { cardPhotos } = useServices();
  const name = useRelative().displayName;
  const { data: photo, isPending } = useCardPhoto();

  if (isPending) return null;
  if (!photo) return <Redirect href="/health-card" />;
  return <ZoomablePhoto uri={cardPhotos.uri(photo.fileName)} label={t`${name}'s health card`} />;
}
