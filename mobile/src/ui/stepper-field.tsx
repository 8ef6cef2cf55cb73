import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { FieldValues } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';
import { Field, inputBoxStyle } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';
import { space, useTheme } from './theme';
import { useField, type BoundProps } from './use-field';

type Props<Values extends FieldValues> = BoundProps<Values> & {
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as "60 minutes". */
  describe: (value: number) => string;
};

export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  min,
  max,
  step = 1,
  describe,
}: Props<Values>) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { value, onChange, focusRef, error } = useField(control, name);
  const current: number = value ?? min;

  function move(by: number) {
    const next = Math.min(max, Math.max(min, current + by));
    onChange(next);
    AccessibilityInfo.announceForAccessibility(describe(next));
  }

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      <View
        style={[inputBoxStyle(colors, { error, active: false }), { paddingHorizontal: space.xs }]}
      >
        <IconButton
          icon={Minus}
          label={t`Decrease: ${label}`}
          disabled={current <= min}
          onPress={() => move(-step)}
        />
        <Text variant="strong" center style={{ flex: 1 }}>
          {describe(current)}
        </Text>
        <IconButton
          icon={Plus}
          label={t`Increase: ${label}`}
          disabled={current >= max}
          onPress={() => move(step)}
        />
      </View>
    </Field>
  );
}
