import { curveLinear } from 'd3-shape';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';

import { useTheme } from '@/ui/theme';

import { lineColor, Marker } from './marker';
import { type Plot, SIDE_GUTTER } from './plot-geometry';

/** wagmi-charts takes this from the height that it is given, for labels that we don't use. */
const WAGMI_LABEL_HEIGHT = 40;
/** More markers than this would run together and hide the line. */
const MOST_MARKERS = 45;

export const PlotLines = memo(function PlotLines({ plot }: { plot: Plot }) {
  return (
    <>
      <Grid plot={plot} />
      <Lines plot={plot} />
      {plot.chart.readings.length <= MOST_MARKERS && <Markers plot={plot} />}
    </>
  );
});

function Grid({ plot: { chart, width, height, x, y } }: { plot: Plot }) {
  const { colors } = useTheme();
  const bottom = y(chart.values.min);

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {chart.values.ticks.map((tick) => (
        <Line key={tick} x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
      ))}
      {chart.time.ticks.map((tick) => (
        <Line
          key={tick}
          x1={x(tick)}
          x2={x(tick)}
          y1={bottom}
          y2={bottom + 6}
          stroke={colors.outline}
        />
      ))}
    </Svg>
  );
}

function Lines({ plot: { chart, width, height, topGutter } }: { plot: Plot }) {
  const { colors } = useTheme();
  const data = Object.fromEntries(chart.lines.map(({ measure, points }) => [measure, points]));

  return (
    <LineChart.Provider
      data={data}
      xDomain={[chart.time.min, chart.time.max]}
      yRange={chart.values}
    >
      <LineChart.Group style={styles.lines}>
        {chart.lines.map(({ measure }) => (
          <LineChart
            key={measure}
            id={measure}
            width={width - 2 * SIDE_GUTTER}
            height={height + WAGMI_LABEL_HEIGHT}
            yGutter={topGutter}
            shape={curveLinear}
          >
            <LineChart.Path
              color={lineColor(measure, colors)}
              width={2}
              showInactivePath={false}
              pathProps={{ isTransitionEnabled: false, strokeLinejoin: 'round' }}
            />
          </LineChart>
        ))}
      </LineChart.Group>
    </LineChart.Provider>
  );
}

function Markers({ plot: { chart, width, height, x, y } }: { plot: Plot }) {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {chart.lines.map(({ measure, points }) =>
        points.map(({ timestamp, value }, index) => (
          <Marker key={index} measure={measure} x={x(timestamp)} y={y(value)} size={7} />
        )),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: 0, left: SIDE_GUTTER },
});
