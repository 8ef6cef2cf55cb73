import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/api/session';
import { useServices } from '@/device/services';
import { useFinishSignOut } from '@/features/sign-out/pending-sign-out';
import { themes, useTheme, type Colors } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';

import { ScreenTiming } from './screen-timing';

const SESSION_KINDS = ['visitor', 'caregiver', 'relative'] as const;

const navigationThemes = {
  light: withColors(DefaultTheme, themes.light.colors),
  dark: withColors(DarkTheme, themes.dark.colors),
};

export function RootLayout() {
  const { scheme } = useTheme();
  const { splash } = useServices();
  const session = useSession();
  useFinishSignOut();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <ThemeProvider value={navigationThemes[scheme]}>
      <ToastProvider>
        <ScreenTiming />
        <Stack screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}>
          <Stack.Screen name="index" />
          {SESSION_KINDS.map((kind) => (
            <Stack.Protected key={kind} guard={session.kind === kind} redirectTo="/">
              <Stack.Screen name={`(${kind})`} />
            </Stack.Protected>
          ))}
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}

function withColors(base: Theme, colors: Colors): Theme {
  return {
    ...base,
    colors: {
      primary: colors.brand,
      background: colors.paper,
      card: colors.paper,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
}
