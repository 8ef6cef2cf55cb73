import { useImperativeHandle, useSyncExternalStore } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { appState } from './app-state';
import type { CameraViewProps } from './camera';

export default function Viewfinder({ ref, style, onReady, onError }: CameraViewProps) {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const inForeground = useSyncExternalStore(appState.onChange, appState.isInForeground);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      style={style}
      device="back"
      outputs={[photoOutput]}
      // Held flat over a card, a phone can't tell which way is up.
      orientationSource="interface"
      isActive={inForeground}
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}
