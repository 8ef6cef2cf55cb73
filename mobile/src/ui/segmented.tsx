import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

export type Option<Value> = { value: Value; label: string; spokenLabel?: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  const evenShare = `${Math.floor(96 / options.length)}%` as const;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth: evenShare }]}
          >
            <View
              style={[
                styles.thumb,
                selected && [styles.lifted, { backgroundColor: colors.raised }],
              ]}
            >
              <Text
                variant={selected ? 'strong' : 'body'}
                tone={selected ? 'brand' : 'quiet'}
                center
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: { flexGrow: 1, maxWidth: '100%', padding: space.xs },
  thumb: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control - space.xs,
  },
  lifted: { boxShadow: '0 1px 2px #00000024' },
});
