import { useLingui } from '@lingui/react/macro';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/device/services';

import { Icon } from './icon';
import { radius, simpleTypeScale, space, useTheme } from './theme';
import { Touchable } from './touchable';

/** How far a finger may slide off a key and still press it. */
const DRIFT = 40;
const TALLEST_KEY = 84;
const SHARE_OF_SCREEN = 0.46;
/** Any larger, and a letter is wider than its key on a small phone. */
const MAX_TEXT_SCALE = 1.2;

interface Props {
  /** One character a key. The delete key fills the rest of the last row. */
  keys: string;
  columns: number;
  value: string;
  onChange: (value: string) => void;
}

/** Large keys for the relative's phone. The gaps are only drawn: every touch lands on a key. */
export function Keypad({ keys, columns, value, onChange }: Props) {
  const { t } = useLingui();
  const { simpleColors } = useTheme();
  const rowCount = Math.ceil((keys.length + 1) / columns);
  const rows = Array.from({ length: rowCount }, (_, row) =>
    keys.slice(row * columns, (row + 1) * columns),
  );
  const minHeight = Math.min(
    (useWindowDimensions().height * SHARE_OF_SCREEN) / rowCount,
    TALLEST_KEY,
  );

  return (
    <View style={styles.keypad}>
      {rows.map((row) => (
        <View key={row} style={[styles.row, { minHeight }]}>
          {Array.from(row, (character) => (
            <Key
              key={character}
              label={character}
              share={1 / columns}
              onPress={() => onChange(value + character)}
            >
              <Text
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={[simpleTypeScale.strong, { color: simpleColors.ink }]}
              >
                {character}
              </Text>
            </Key>
          ))}
          {row.length < columns && (
            <Key
              label={t({ message: 'Delete', context: 'keypad' })}
              share={1 - row.length / columns}
              onPress={() => onChange(value.slice(0, -1))}
            >
              <Icon icon={Delete} size={32} />
            </Key>
          )}
        </View>
      ))}
    </View>
  );
}

interface KeyProps {
  label: string;
  /** Of the row's width. */
  share: number;
  onPress: () => void;
  children: ReactNode;
}

function Key({ label, share, onPress, children }: KeyProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function press() {
    haptics.tap();
    onPress();
  }

  return (
    <Touchable
      role="button"
      aria-label={label}
      pressRetentionOffset={DRIFT}
      onPress={press}
      style={[styles.key, { width: `${share * 100}%` }]}
    >
      <View style={[styles.face, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: { marginHorizontal: -space.xxs },
  row: { flexDirection: 'row' },
  key: { padding: space.xxs },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
