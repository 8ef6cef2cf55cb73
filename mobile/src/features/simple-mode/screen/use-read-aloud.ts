import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/device/services';

/** Says the text when it appears, and again whenever the app is opened on it. */
export function useReadAloud(text: string | null) {
  const { appState, crashReports, locale, speech } = useServices();
  const isInFront = useSyncExternalStore(appState.onChange, appState.isInForeground);

  useEffect(() => {
    if (!text || !isInFront) return;
    speech.speak(text, locale.languageTag).catch(crashReports.reportError);
    return () => void speech.stop().catch(crashReports.reportError);
  }, [text, isInFront, crashReports, locale, speech]);
}
