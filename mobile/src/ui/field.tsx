import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, type Colors } from './theme';

export const ScrollToFieldContext = createContext<((field: ViewInstance) => void) | null>(null);

type Props = {
  label?: string;
  hint?: string;
  error?: string;
  /** For a control that takes no keyboard focus: the form scrolls to it instead. */
  focusRef?: Ref<{ focus: () => void }>;
  children: ReactNode;
};

/** The label, hint and error around a control. */
export function Field({ label, hint, error, focusRef, children }: Props) {
  const scrollToField = use(ScrollToFieldContext);
  const view = useRef<ViewInstance>(null);

  useImperativeHandle(focusRef, () => ({
    focus() {
      if (view.current) scrollToField?.(view.current);
    },
  }));

  return (
    <View ref={view} style={styles.field}>
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <View style={styles.error}>
          <Icon icon={CircleAlert} tone="danger" size={16} />
          <Text role="alert" variant="detail" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!!hint && !error && (
        <Text variant="detail" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box of whatever is typed or picked. */
export function inputBoxStyle(
  colors: Colors,
  { error, active }: { error?: string; active: boolean },
) {
  const usualEdge = active ? colors.brand : colors.outline;
  const edge = error ? colors.danger : usualEdge;

  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: edge },
    active && { boxShadow: `0 0 0 1px ${edge}` },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
