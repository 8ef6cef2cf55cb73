import type { Reading } from '@companion/core/readings';
import { StyleSheet } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

import { Marker } from './marker';
import type { Plot } from './plot-geometry';

/** How far a finger moves before it is plain which way it is going. */
const SLOP = 8;

/**
 * A tap or a sideways drag moves the cursor, and a drag up or down is left to the list. The cursor of
 * wagmi-charts is a long press, which either takes every touch from the list or ignores taps.
 */
export function useCursorGesture(onTouch: (touch: { x: number }) => void) {
  // `onTouch` sets React state, so it must never run as a worklet.
  const tap = useTapGesture({
    testID: 'chart-tap',
    disableReanimated: true,
    maxDistance: SLOP,
    onActivate: onTouch,
  });
  const drag = usePanGesture({
    testID: 'chart-drag',
    disableReanimated: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: onTouch,
    onUpdate: onTouch,
  });
  return useCompetingGestures(drag, tap);
}

export function Cursor({ plot, reading }: { plot: Plot; reading: Reading }) {
  const { colors } = useTheme();
  const { chart, width, height, y } = plot;
  const index = chart.readings.indexOf(reading);
  const x = plot.x(Date.parse(reading.takenAt));

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={y(chart.values.min)}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      {chart.lines.map(({ measure, points }) => {
        const point = points[index];
        return (
          point && <Marker key={measure} measure={measure} x={x} y={y(point.value)} size={13} />
        );
      })}
    </Svg>
  );
}
