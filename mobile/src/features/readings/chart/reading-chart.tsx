import type { Chart } from '@companion/core/reading-chart';
import type { Reading } from '@companion/core/readings';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/device/services';
import { Wrap } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { useReadingText } from '../use-reading-text';
import { Cursor, useCursorGesture } from './cursor';
import { DateLabels, Legend, ValueLabels } from './labels';
import { plotOf, type Size } from './plot-geometry';
import { PlotLines } from './plot-lines';

export function ReadingChart({ chart, summary }: { chart: Chart; summary: string }) {
  const { haptics } = useServices();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [touchedId, setTouchedId] = useState<string>();
  const plot = useMemo(() => plotOf(chart, size), [chart, size]);
  const touched = chart.readings.find(({ id }) => id === touchedId);
  const readOut = touched ?? chart.readings.at(-1);
  const isMeasured = size.width > 0;

  const gesture = useCursorGesture(({ x }) => {
    const { id } = plot.readingNearest(x);
    if (id !== touchedId) haptics.tap();
    setTouchedId(id);
  });

  return (
    <View>
      {readOut && <Readout reading={readOut} />}
      <View style={styles.labelsAndPlot}>
        <ValueLabels axis={chart.values} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={summary}
            collapsable={false}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            style={styles.plot}
          >
            {isMeasured && <PlotLines plot={plot} />}
            {isMeasured && touched && <Cursor plot={plot} reading={touched} />}
          </View>
        </GestureDetector>
      </View>
      {isMeasured && <DateLabels axis={chart.time} width={size.width} />}
      {chart.lines.length > 1 && <Legend lines={chart.lines} />}
    </View>
  );
}

/** It stands above the plot, where the finger doesn't hide it. */
function Readout({ reading }: { reading: Reading }) {
  const text = useReadingText(reading.type);

  return (
    <Wrap accessible role="summary" gap="xs" style={styles.readout}>
      <Text variant="figure">{text.value(reading)}</Text>
      <Text variant="detail" tone="quiet" style={styles.unit}>
        {text.unit}
      </Text>
      <Text variant="detail" tone="quiet">
        {text.when(reading)}
      </Text>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'baseline' },
  unit: { flexGrow: 1 },
  labelsAndPlot: { flexDirection: 'row', gap: space.sm, minHeight: 180 },
  plot: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
});
