import type { Subscribe } from './subscription';

export interface AppState {
  isInForeground: () => boolean;
  /** Tells whether the app is now in the foreground. */
  onChange: Subscribe<boolean>;
}
