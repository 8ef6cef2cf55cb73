import type { Axis } from '@companion/core/chart-axes';
import type { Line } from '@companion/core/reading-chart';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, type TextProps, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { useRelative } from '@/features/relatives/current-relative';
import { Wrap } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

import { MEASURE_NAMES } from '../reading-names';
import { Marker } from './marker';

const MAX_LABEL_SCALE = 2;
const WIDTH_OF_THREE_DATES = 215;

function Label(props: TextProps) {
  return <Text variant="caption" tone="quiet" maxFontSizeMultiplier={MAX_LABEL_SCALE} {...props} />;
}

export function ValueLabels({ axis }: { axis: Axis }) {
  return (
    <View aria-hidden style={styles.values}>
      {axis.ticks.map((tick) => (
        <Label key={tick}>{tick}</Label>
      ))}
    </View>
  );
}

export function DateLabels({ axis, width }: { axis: Axis; width: number }) {
  const format = useFormat(useRelative().timeZone);
  const { fontScale } = useWindowDimensions();
  const ends = [...axis.ticks.slice(0, 1), ...axis.ticks.slice(-1)];
  const ticks = width >= WIDTH_OF_THREE_DATES * fontScale ? axis.ticks : ends;

  return (
    <View aria-hidden style={[styles.dates, { width }]}>
      {ticks.map((tick) => (
        <Label key={tick}>{format.shortDate(tick)}</Label>
      ))}
    </View>
  );
}

export function Legend({ lines }: { lines: Line[] }) {
  const { t } = useLingui();

  return (
    <Wrap aria-hidden center style={styles.legend}>
      {lines.map(({ measure }) => (
        <Wrap key={measure} gap="xs">
          <Svg width={16} height={16}>
            <Marker measure={measure} x={8} y={8} size={9} />
          </Svg>
          <Label>{t(MEASURE_NAMES[measure])}</Label>
        </Wrap>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
    alignItems: 'flex-end',
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', alignSelf: 'flex-end' },
  legend: { marginTop: space.sm },
});
