import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/text';
import { radius, simpleTypeScale, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const MAX_TEXT_SCALE = 1.6;
const ROOM_FOR_A_DRIFTING_FINGER = 60;

/** The one control here that is meant for the relative, so it is as large as simple mode's. */
export function CodeChoice({ onPress }: { onPress: () => void }) {
  const { t } = useLingui();
  const { colors } = useTheme();

  return (
    <Touchable
      role="button"
      onPress={onPress}
      pressRetentionOffset={ROOM_FOR_A_DRIFTING_FINGER}
      style={[styles.choice, { backgroundColor: colors.surface, borderColor: colors.brand }]}
    >
      <Text
        tone="brand"
        center
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={simpleTypeScale.strong}
      >
        {t`I received a code`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    justifyContent: 'center',
    minHeight: 96,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
