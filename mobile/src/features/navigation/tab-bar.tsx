import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** The stock bar gives each tab a fifth of the width, which cuts "Medicamentos" on a small phone. */
export function TabBar({ state, descriptors, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      {state.routes.map(({ key }, index) => {
        const { title, tabBarIcon } = descriptors[key]?.options ?? {};
        const focused = index === state.index;
        const tone = focused ? 'brand' : 'quiet';

        function open() {
          emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!focused) navigateToTab(key);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={open}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, color: colors[tone], size: 24 })}
            <Text
              tone={tone}
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.label, focused && styles.chosen]}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
  },
  label: { fontSize: 12, lineHeight: 16 },
  chosen: { fontWeight: '700' },
});
