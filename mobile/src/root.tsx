import { I18nProvider } from '@lingui/react';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore, type ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesProvider, type Services } from '@/device/services';
import { Launch } from '@/features/navigation/launch';
import { createI18n } from '@/locales/i18n';

interface Props {
  services: Services;
  /** Where to open. By default, the link that launched the app. */
  location?: string;
  /** The files of `app/`, for a host that has no bundler to list them. */
  routes?: ComponentProps<typeof ExpoRoot>['context'];
}

export function Root({ services, location, routes = require.context('./app') }: Props) {
  // Android keeps the app running while its language is changed in Settings.
  const language = useSyncExternalStore(services.appState.onChange, () => services.locale.language);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <ServicesProvider services={services}>
      <I18nProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <Launch>
                <ExpoRoot context={routes} location={location} />
              </Launch>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nProvider>
    </ServicesProvider>
  );
}
