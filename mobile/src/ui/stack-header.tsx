import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from './theme';

type Props = { title?: string; trailing?: ReactNode };

/** Sets the native header of the screen that it is in. Without a title there is no header. */
export function StackHeader({ title, trailing }: Props) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const back = t`Back`;

  const options = useMemo(
    () =>
      ({
        title,
        headerShown: title !== undefined,
        headerRight: trailing ? () => trailing : undefined,
        headerBackTitle: back,
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerTintColor: colors.brand,
        headerStyle: { backgroundColor: colors.paper },
        headerTitleStyle: { color: colors.ink, fontWeight: '700' },
      }) as const,
    [title, trailing, back, colors],
  );

  return <Stack.Screen options={options} />;
}
