import { statisticsOf } from '@companion/core/reading-statistics';
import type { Reading, ReadingType } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';

import { Stat, StatRow } from '@/ui/stat';

import { useReadingText } from './use-reading-text';

export function ReadingStatistics({ type, readings }: { type: ReadingType; readings: Reading[] }) {
  const { t } = useLingui();
  const text = useReadingText(type);
  const figure = (name: 'min' | 'average' | 'max') =>
    text.numbers((measure) => statisticsOf(readings, measure)?.[name]);

  return (
    <StatRow>
      <Stat label={t`Min`} value={figure('min')} />
      <Stat label={t`Average`} value={figure('average')} />
      <Stat label={t`Max`} value={figure('max')} />
    </StatRow>
  );
}
