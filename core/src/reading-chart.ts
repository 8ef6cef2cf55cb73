import { type Axis, type Period, timeAxis, valueAxis } from './chart-axes.ts';
import { glucoseIn } from './glucose.ts';
import { statisticsOf } from './reading-statistics.ts';
import type { GlucoseUnit, Measure, Reading, ReadingType } from './readings.ts';

type Charted = Pick<Reading, Measure | 'type' | 'takenAt'>;

export interface Line {
  measure: Measure;
  /** One for each of the chart's readings, in the unit that is shown. */
  points: { timestamp: number; value: number }[];
}

export interface Chart<Drawn = Reading> {
  /** The readings that are drawn. Statistics are taken over all of them, never over these. */
  readings: Drawn[];
  lines: Line[];
  time: Axis;
  values: Axis;
}

export const CHARTED_MEASURES: Record<ReadingType, Measure[]> = {
  glucose: ['glucoseMgDl'],
  bloodPressure: ['systolic', 'diastolic'],
};

/** More than this can't be told apart on a phone, and slows the drawing. */
const MOST_POINTS = 240;

/** Takes a period's readings, oldest first. Null when none is of this type. */
export function chartOf<Drawn extends Charted>(
  all: readonly Drawn[],
  { type, unit, ...period }: Period & { type: ReadingType; unit: GlucoseUnit },
): Chart<Drawn> | null {
  const measures = CHARTED_MEASURES[type];
  const ofType = all.filter((reading) => reading.type === type);
  if (ofType.length === 0) return null;

  const readings = thinned(ofType, measures);
  const lines = measures.map((measure) => lineOf(readings, measure, unit));
  const values = lines.flatMap(({ points }) => points.map(({ value }) => value));
  return { readings, lines, time: timeAxis(period), values: valueAxis(values) };
}

function lineOf(readings: Charted[], measure: Measure, unit: GlucoseUnit): Line {
  const points = readings.flatMap(({ takenAt, [measure]: stored }) => {
    if (stored === null) return [];
    const value = measure === 'glucoseMgDl' ? glucoseIn(unit, stored) : stored;
    return { timestamp: Date.parse(takenAt), value };
  });
  return { measure, points };
}

/** Keeps both ends, and the lowest and the highest of each equal stretch of time between them. */
function thinned<Drawn extends Charted>(readings: Drawn[], measures: Measure[]): Drawn[] {
  const first = readings.at(0);
  const last = readings.at(-1);
  if (!first || !last || readings.length <= MOST_POINTS) return readings;

  const stretchCount = Math.floor((MOST_POINTS - 2) / (2 * measures.length));
  const start = Date.parse(first.takenAt);
  const length = (Date.parse(last.takenAt) - start + 1) / stretchCount;
  const stretches = Array.from({ length: stretchCount }, (): Drawn[] => []);
  for (const reading of readings) {
    stretches[Math.floor((Date.parse(reading.takenAt) - start) / length)]?.push(reading);
  }

  const extremes = measures.flatMap((measure) =>
    stretches.flatMap((stretch) => extremesOf(stretch, measure)),
  );
  const kept = new Set([first, ...extremes, last]);
  return readings.filter((reading) => kept.has(reading));
}

function extremesOf(readings: Charted[], measure: Measure): Charted[] {
  const statistics = statisticsOf(readings, measure);
  if (!statistics) return [];
  return [statistics.min, statistics.max].flatMap(
    (value) => readings.find((reading) => reading[measure] === value) ?? [],
  );
}
