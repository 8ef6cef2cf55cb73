import { CODE_LENGTH } from '@companion/core/link-codes';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { SimpleText } from '@/features/simple-mode/screen/simple-text';
import { space, useTheme } from '@/ui/theme';

import { spellOut } from './spell-out';

/** A place for each character, in two halves as the caregiver sees them, with the next one marked. */
export function TypedCode({ code }: { code: string }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const characters = spellOut(code);

  return (
    <View
      accessible
      aria-label={code ? t`Typed so far: ${characters}` : t`Nothing typed yet`}
      style={styles.places}
    >
      {Array.from(code.padEnd(CODE_LENGTH), (character, place) => (
        <View
          key={place}
          style={[
            styles.place,
            { borderColor: colors.outline },
            place === CODE_LENGTH / 2 && styles.secondHalf,
            place === code.length && {
              borderColor: colors.brand,
              backgroundColor: colors.brandSoft,
            },
          ]}
        >
          <SimpleText variant="strong" tone="brand" maxFontSizeMultiplier={1}>
            {character}
          </SimpleText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: 'row', gap: space.xs },
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderBottomWidth: 3,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
  },
  secondHalf: { marginLeft: space.md },
});
