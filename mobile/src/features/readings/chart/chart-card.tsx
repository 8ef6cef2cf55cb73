import { useLingui } from '@lingui/react/macro';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Segmented } from '@/ui/segmented';

import { RECENT_DAYS } from '../queries';
import type { Trend } from '../use-trend';
import { ReadingChart } from './reading-chart';
import { useChartSummary } from './use-chart-summary';

const PERIODS = [7, 30, RECENT_DAYS];

interface Props {
  trend: Trend;
  onChooseDays: (days: number) => void;
}

export function ChartCard({ trend, onChooseDays }: Props) {
  const { t } = useLingui();
  const summary = useChartSummary(trend);
  const { chart, days } = trend;
  const periods = PERIODS.map((days) => ({ value: days, label: t`${days} days` }));

  return (
    <Card>
      <Segmented label={t`Period`} options={periods} value={days} onChange={onChooseDays} />
      {chart ? (
        <ReadingChart chart={chart} summary={summary} />
      ) : (
        <EmptyState
          icon={ChartLine}
          title={t`No readings in the last ${days} days`}
          text={t`Add one and it will appear here.`}
        />
      )}
    </Card>
  );
}
