import { BackHandler } from 'react-native';
import type { Subscribe } from './subscription';

export interface BackButton {
  /** Android's button or gesture. While there is a listener, it neither navigates nor leaves the app. */
  onPress: Subscribe<void>;
}

export const backButton: BackButton = {
  onPress: (listener) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
