import { type ReadingType, readingType } from '@companion/core/readings';
import { useLocalSearchParams } from 'expo-router';

import { useLatestReadings } from './queries';

/** The type that the route names. Failing that, blood pressure, unless only glucose is kept. */
export function useShownType(): ReadingType {
  const { type } = useLocalSearchParams();
  const latest = useLatestReadings().data ?? [];
  const onlyKept = latest.length === 1 ? latest[0]?.type : undefined;
  return readingType.safeParse(type).data ?? onlyKept ?? 'bloodPressure';
}
