import { lazy, Suspense, type ComponentType, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { toPermission, type Permission } from './permission';

export interface CameraHandle {
  /** The URI of a temporary original, for `cardPhotos.keep`. */
  takePhoto: () => Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  /** A photo can be taken from now on. */
  onReady: () => void;
  /** The phone has no camera, or it stopped working. */
  onError: (error: Error) => void;
}

export interface Camera {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** The viewfinder alone. Show it once permission is granted. */
  View: ComponentType<CameraViewProps>;
}

const library = () => import('react-native-vision-camera');
const Viewfinder = lazy(() => import('./viewfinder'));

function CameraView(props: CameraViewProps) {
  return (
    <Suspense fallback={<View style={props.style} />}>
      <Viewfinder {...props} />
    </Suspense>
  );
}

async function permission(): Promise<Permission> {
  const { VisionCamera } = await library();
  const status = VisionCamera.cameraPermissionStatus;
  return toPermission({
    granted: status === 'authorized',
    canAskAgain: status === 'not-determined',
  });
}

export const camera: Camera = {
  permission,
  requestPermission: async () => {
    const { VisionCamera } = await library();
    await VisionCamera.requestCameraPermission();
    return permission();
  },
  View: CameraView,
};
