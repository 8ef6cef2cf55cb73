import { USUAL_SUMMARY_DAYS } from '@companion/core/summary';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { HealthGate } from '@/features/navigation/health-gate';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { useSummary, type Range } from './queries';
import { RangeChoice } from './range-choice';
import { SharePdf } from './share-pdf';
import { SummaryView } from './summary-view';

export function SummaryScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Doctor summary`} pushed>
      <DoctorSummary />
    </HealthGate>
  );
}

function DoctorSummary() {
  const { t } = useLingui();
  const [range, setRange] = useState<Range>(USUAL_SUMMARY_DAYS);
  const query = useSummary(range);

  return (
    <Screen
      title={t`Doctor summary`}
      query={query}
      footer={query.data && <SharePdf summary={query.data} />}
    >
      <RangeChoice range={range} onChange={setRange} />
      <Loaded query={query}>{(summary) => <SummaryView summary={summary} />}</Loaded>
    </Screen>
  );
}
