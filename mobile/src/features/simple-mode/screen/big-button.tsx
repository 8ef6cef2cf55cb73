import { StyleSheet } from 'react-native';

import { radius, SIMPLE_BUTTON_HEIGHT, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { SimpleText } from './simple-text';

/** How far a finger may slide off the button and still press it. */
const DRIFT = 120;
const SHORT_LABEL = 12;

interface Props {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** It has no long press, so a slow press counts like any other. */
export function BigButton({ label, onPress, disabled }: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      hitSlop={space.md}
      pressRetentionOffset={DRIFT}
      style={[styles.button, { backgroundColor: colors.brand }]}
    >
      <SimpleText
        variant={label.length <= SHORT_LABEL ? 'name' : 'title'}
        tone="onFill"
        inset={2 * space.sm}
        maxFontSizeMultiplier={1}
      >
        {label}
      </SimpleText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: SIMPLE_BUTTON_HEIGHT,
    padding: space.sm,
    borderRadius: radius.sheet,
  },
});
