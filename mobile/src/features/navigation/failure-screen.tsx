import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '@/device/services';
import { IconBadge } from '@/ui/icon-badge';
import { Text } from '@/ui/text';
import { radius, SIMPLE_BUTTON_HEIGHT, simpleTypeScale, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** It may appear on the relative's phone, so it is as large and plain as simple mode. */
export function FailureScreen({ error, retry }: { error: unknown; retry: () => unknown }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { crashReports, splash } = useServices();

  useEffect(() => {
    splash.hide();
    crashReports.reportError(error);
  }, [crashReports, error, splash]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.paper }]}>
      <ScrollView contentContainerStyle={styles.message}>
        <IconBadge icon={CircleAlert} tone="warning" size={96} />
        <Text variant="title" center style={simpleTypeScale.title}>
          {t`Something went wrong`}
        </Text>
      </ScrollView>
      <Touchable
        role="button"
        onPress={() => retry()}
        style={[styles.button, { backgroundColor: colors.brand }]}
      >
        <Text tone="onFill" center maxFontSizeMultiplier={1.5} style={simpleTypeScale.title}>
          {t`Try again`}
        </Text>
      </Touchable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: space.xl },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  button: { justifyContent: 'center', minHeight: SIMPLE_BUTTON_HEIGHT, borderRadius: radius.sheet },
});
