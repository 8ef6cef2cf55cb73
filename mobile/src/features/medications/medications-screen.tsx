import { localDateOf } from '@companion/core/calendar';
import type { Medication } from '@companion/core/medications';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { Fragment } from 'react';

import { HealthGate } from '@/features/navigation/health-gate';
import { PhoneWatch } from '@/features/phone-watch/phone-watch';
import { useRelative } from '@/features/relatives/current-relative';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { Loaded } from '@/ui/loaded';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { TabScreen } from '@/ui/tab-screen';
import { useNow } from '@/ui/use-now';

import { HoldBanner, HoldRow } from './hold';
import { LogDose } from './log-dose';
import { MedicationRow } from './medication-row';
import { NoMedications } from './no-medications';
import { useMedications } from './queries';
import { stageOf, type Stage } from './stage';

const TITLES = {
  scheduled: msg`On a schedule`,
  asNeeded: msg`As needed`,
  later: msg`Starting later`,
  paused: msg({ context: 'medications', message: 'Paused' }),
  ended: msg({ context: 'medications', message: 'Ended' }),
};

// Ended medications pile up over the years, so they go in the page's virtualised list instead.
const CURRENT_STAGES = ['scheduled', 'asNeeded', 'later', 'paused'] as const;

export function MedicationsScreen() {
  const { t } = useLingui();

  return (
    <HealthGate title={t`Medications`}>
      <Medications />
    </HealthGate>
  );
}

function Medications() {
  const { t } = useLingui();
  const router = useRouter();
  const zoneHint = useZoneHint();
  const query = useMedications();
  const now = useNow();
  const today = localDateOf(now, useRelative().timeZone);
  const inStage = (stage: Stage) =>
    query.data?.filter((one) => stageOf(one, today) === stage) ?? [];
  const add = { label: t`Add a medication`, onPress: () => router.push('/medication/new') };

  const current = (
    <>
      {CURRENT_STAGES.map((stage) => (
        <StageSection key={stage} stage={stage} medications={inStage(stage)} now={now} />
      ))}
      <HoldRow />
    </>
  );

  return (
    <TabScreen
      title={t`Medications`}
      subtitle={zoneHint}
      trailing={<RelativeSwitch />}
      add={query.data?.length ? add : undefined}
      query={query}
      list={{
        sections: [{ title: t(TITLES.ended), data: inStage('ended') }],
        keyOf: ({ id }) => id,
        renderRow: (ended) => <MedicationRow medication={ended} stage="ended" now={now} />,
      }}
    >
      <PhoneWatch only="old_plan" />
      <HoldBanner />
      <Loaded query={query}>{(all) => (all.length > 0 ? current : <NoMedications />)}</Loaded>
    </TabScreen>
  );
}

function StageSection(props: { stage: Stage; medications: Medication[]; now: Date }) {
  const { stage, medications, now } = props;
  const { t } = useLingui();
  if (medications.length === 0) return null;

  return (
    <Section title={t(TITLES[stage])}>
      <RowGroup>
        {medications.map((medication) => (
          <Fragment key={medication.id}>
            <MedicationRow medication={medication} stage={stage} now={now} />
            {stage === 'asNeeded' && <LogDose medication={medication} now={now} />}
          </Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
