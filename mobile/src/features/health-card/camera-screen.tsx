import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle } from '@/device/camera';
import { useServices } from '@/device/services';
import { HealthGate } from '@/features/navigation/health-gate';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, themes } from '@/ui/theme';

import { useKeepCardPhoto } from './queries';

export function CameraScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Health card`} pushed>
      <CardCamera />
    </HealthGate>
  );
}

function CardCamera() {
  const { t } = useLingui();
  const router = useRouter();
  const { camera } = useServices();
  const handle = useRef<CameraHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const keeping = useKeepCardPhoto();

  function takePhoto() {
    if (handle.current)
      keeping.mutate(handle.current.takePhoto, { onSuccess: () => router.back() });
  }

  if (state === 'failed') return <CameraFailed retry={() => setState('starting')} />;
  const shutter = (
    <Button
      icon={Camera}
      label={t`Take the photo`}
      disabled={state !== 'ready'}
      busy={keeping.isPending}
      onPress={takePhoto}
    />
  );

  return (
    <Screen title={t`Health card`} footer={shutter}>
      {keeping.isError && (
        <ErrorBanner
          error={t`The photo couldn't be saved. Check that this phone has free space, and try again.`}
        />
      )}
      <View style={styles.viewfinder}>
        <camera.View
          ref={handle}
          style={StyleSheet.absoluteFill}
          onReady={() => setState('ready')}
          onError={() => setState('failed')}
        />
        <View style={styles.frame} />
      </View>
      <Text
        tone="quiet"
        center
      >{t`Lay the card flat in good light, and fit it in the frame.`}</Text>
    </Screen>
  );
}

function CameraFailed({ retry }: { retry: () => void }) {
  const { t } = useLingui();
  return (
    <Screen title={t`Health card`}>
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t`The camera didn't start`}
        text={t`Close any other app that is using it.`}
      >
        <Button label={t`Try again`} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

const BANK_CARD_SHAPE = 85.6 / 54;

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: themes.dark.colors.paper,
  },
  frame: {
    width: '88%',
    aspectRatio: BANK_CARD_SHAPE,
    borderWidth: 3,
    borderRadius: radius.control,
    borderColor: themes.dark.colors.brand,
    pointerEvents: 'none',
  },
});
