import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Permission } from './permission';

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
