import type { Measure } from '@companion/core/readings';
import { Rect } from 'react-native-svg';

import { type Colors, useTheme } from '@/ui/theme';

/** A colour tells two lines apart. It never says how high or low a reading is. */
export function lineColor(measure: Measure, colors: Colors): string {
  return measure === 'diastolic' ? colors.secondSeries : colors.firstSeries;
}

interface Props {
  measure: Measure;
  x: number;
  y: number;
  size: number;
}

/** Square for diastolic and round for the rest, so that the lines differ in more than colour. */
export function Marker({ measure, x, y, size }: Props) {
  const { colors } = useTheme();

  return (
    <Rect
      transform={`translate(${x - size / 2} ${y - size / 2})`}
      width={size}
      height={size}
      rx={measure === 'diastolic' ? 1 : size / 2}
      fill={lineColor(measure, colors)}
    />
  );
}
