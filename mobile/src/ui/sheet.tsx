import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, radius, space, useTheme } from './theme';
import { useIsCramped } from './use-is-cramped';

type Props = { visible: boolean; title: string; onClose: () => void; children: ReactNode };

export function Sheet({ visible, title, onClose, children }: Props) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();

  return (
    <Modal
      visible={visible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + space.lg }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(200)}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.paper, borderColor: colors.line }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            <View style={isCramped ? styles.titleBelowClose : styles.header}>
              <Text variant="title" style={isCramped ? styles.wideTitle : styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t`Close`} tone="neutral" filled onPress={onClose} />
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: space.md, padding: space.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  titleBelowClose: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  wideTitle: { alignSelf: 'stretch' },
  title: { flex: 1, minWidth: 0, alignSelf: 'center' },
});
