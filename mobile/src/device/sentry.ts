import * as Sentry from '@sentry/react-native';
import { clock } from './clock';
import type { CrashReports } from './crash-reports';
import { allowedCrashFields, allowedTimingFields } from './sentry-fields';

export function startSentry(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'release' | 'transport'>,
): CrashReports {
  Sentry.init({
    ...options,
    // The native SDKs send events of their own, which would never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    tracesSampleRate: 1,
    beforeSend: allowedCrashFields,
    beforeSendTransaction: allowedTimingFields,
  });

  return {
    reportError: (error) => void Sentry.captureException(error),
    screenShown: (routePattern, milliseconds) => {
      const shownAt = clock.now();
      const startTime = new Date(shownAt.getTime() - milliseconds);
      Sentry.startInactiveSpan({ name: routePattern, startTime, forceTransaction: true }).end(
        shownAt,
      );
    },
  };
}
