import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator } from 'react-native';
import { space, useTheme } from './theme';

export function Loading() {
  const { t } = useLingui();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t`Loading`}
      size="large"
      color={colors.brand}
      style={{ flexGrow: 1, padding: space.xxl }}
    />
  );
}
