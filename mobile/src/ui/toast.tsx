import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

type Message = { text: string; tone: 'success' | 'danger' };
type ShowToast = (text: string, tone?: Message['tone']) => void;

const MS_TO_NOTICE = 3000;
const MS_TO_READ_A_CHARACTER = 60;
const CLEAR_OF_TABS_AND_ADD = 140;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message | null>(null);
  const show = useCallback<ShowToast>((text, tone = 'success') => setMessage({ text, tone }), []);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const shownFor = MS_TO_NOTICE + message.text.length * MS_TO_READ_A_CHARACTER;
    const timer = setTimeout(() => setMessage(null), shownFor);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={show}>
      {children}
      {message && <Toast key={message.text} {...message} />}
    </ToastContext>
  );
}

function Toast({ text, tone }: Message) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const failed = tone === 'danger';

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={[
        styles.toast,
        {
          bottom: insets.bottom + CLEAR_OF_TABS_AND_ADD,
          backgroundColor: failed ? colors.danger : colors.ink,
        },
      ]}
    >
      <Icon icon={failed ? CircleAlert : CircleCheck} tone="onFill" />
      <Text role="status" variant="label" tone="onFill" style={styles.text}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.control,
    boxShadow: '0 6px 20px #00000033',
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
