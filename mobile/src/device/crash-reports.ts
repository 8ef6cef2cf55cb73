import Constants from 'expo-constants';

export interface CrashReports {
  reportError: (error: unknown) => void;
  /** Takes the route's pattern, such as `/medications/[id]`, never the address with its values. */
  screenShown: (routePattern: string, milliseconds: number) => void;
}

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const release = Constants.expoConfig?.version;

// Without an address, Sentry's code is never even run.
const sentry = dsn
  ? import('./sentry').then(({ startSentry }) => startSentry({ dsn, release }))
  : null;

export const crashReports: CrashReports = {
  reportError: (error) => void sentry?.then((started) => started.reportError(error)),
  screenShown: (routePattern, milliseconds) =>
    void sentry?.then((started) => started.screenShown(routePattern, milliseconds)),
};
