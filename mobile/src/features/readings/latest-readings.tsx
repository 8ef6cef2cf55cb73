import type { Reading } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { Stat, StatRow } from '@/ui/stat';

import { useLatestReadings } from './queries';
import { TYPE_NAMES } from './reading-names';
import { useReadingText } from './use-reading-text';

/** Today's tiles. A family that keeps no readings sees none. */
export function LatestReadings() {
  const readings = useLatestReadings().data ?? [];

  if (readings.length === 0) return null;
  return (
    <StatRow>
      {readings.map((reading) => (
        <LatestReading key={reading.type} reading={reading} />
      ))}
    </StatRow>
  );
}

function LatestReading({ reading }: { reading: Reading }) {
  const { t } = useLingui();
  const router = useRouter();
  const { type } = reading;
  const text = useReadingText(type);

  return (
    <Stat
      label={t(TYPE_NAMES[type])}
      value={text.value(reading)}
      unit={text.unit}
      detail={text.when(reading)}
      onPress={() => router.navigate({ pathname: '/readings', params: { type } })}
    />
  );
}
