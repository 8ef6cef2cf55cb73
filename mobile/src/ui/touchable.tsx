import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from './theme';

type Props = Omit<PressableProps, 'style' | 'role'> & { role: Role; style?: StyleProp<ViewStyle> };

/** The base of every control: it has a role, fits a thumb and shows that it is pressed. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
