import { AppState as NativeAppState } from 'react-native';
import type { Subscribe } from './subscription';

export interface AppState {
  isInForeground: () => boolean;
  /** Tells whether the app is now in the foreground. */
  onChange: Subscribe<boolean>;
}

export const appState: AppState = {
  isInForeground: () => NativeAppState.currentState !== 'background',
  onChange: (listener) => {
    const subscription = NativeAppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a system dialog, while the app is still on screen.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
