import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputInstance,
  type TextInputProps as NativeProps,
} from 'react-native';
import { Field, inputBoxStyle } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { space, typeScale, useTheme } from './theme';

export type TextInputProps = Omit<NativeProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  unit?: string;
  icon?: LucideIcon;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
};

/** A labelled input outside a form, such as a search. In a form, use `TextField`. */
export function TextInput({
  label,
  hint,
  error,
  unit,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextInputProps) {
  const { colors, scheme } = useTheme();
  const [active, setActive] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={inputBoxStyle(colors, { error, active })}>
        {icon && <Icon icon={icon} tone="quiet" />}
        <NativeTextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.brand}
          keyboardAppearance={scheme}
          onFocus={(event) => {
            setActive(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setActive(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.ink }]}
          {...input}
        />
        {!!unit && <Text tone="quiet">{unit}</Text>}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { marginRight: -space.md },
});
