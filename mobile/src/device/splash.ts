import * as SplashScreen from 'expo-splash-screen';

export interface Splash {
  hide: () => void;
}

/** Keeps the launch screen up until `hide` is called. */
export function holdSplash(): Splash {
  void SplashScreen.preventAutoHideAsync();
  return { hide: SplashScreen.hide };
}
