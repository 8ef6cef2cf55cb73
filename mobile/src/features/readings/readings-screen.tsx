import { DISCLAIMER } from '@companion/core/disclaimer';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { useServices } from '@/device/services';
import { HealthGate } from '@/features/navigation/health-gate';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { Chip } from '@/ui/chip';
import { Wrap } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Segmented } from '@/ui/segmented';
import { TabScreen } from '@/ui/tab-screen';
import { Text } from '@/ui/text';

import { ChartCard } from './chart/chart-card';
import { GlucoseUnitChip } from './glucose-unit-chip';
import { RECENT_DAYS, useLatestReadings, useReadings } from './queries';
import { readingRows, useCountedSection } from './reading-list';
import { ReadingStatistics } from './reading-statistics';
import { useShownType } from './use-shown-type';
import { type Trend, useTrend } from './use-trend';
import { useTypeOptions } from './use-type-options';

export function ReadingsScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Readings`}>
      <Readings />
    </HealthGate>
  );
}

function Readings() {
  const { t } = useLingui();
  const router = useRouter();
  const zoneHint = useZoneHint();
  const types = useTypeOptions();
  const type = useShownType();
  const [days, setDays] = useState(30);
  const recent = useReadings('recent');
  const trend = useTrend(recent.data, type, days);
  const section = useListedReadings(trend);
  const add = () => router.push({ pathname: '/reading/new', params: { type } });

  return (
    <TabScreen
      title={t`Readings`}
      subtitle={zoneHint}
      trailing={<RelativeSwitch />}
      add={{ label: t`Add a reading`, onPress: add }}
      query={recent}
      list={{ ...readingRows, sections: [section], footer: <Disclaimer /> }}
    >
      <Segmented
        label={t`Type of reading`}
        options={types}
        value={type}
        onChange={(type) => router.setParams({ type })}
      />
      <Loaded query={recent}>
        {() => (
          <>
            <ChartCard trend={trend} onChooseDays={setDays} />
            {trend.chart && <ReadingStatistics type={type} readings={trend.readings} />}
            <Shortcuts trend={trend} />
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}

/** A period with no readings lists the latest instead, since that is what Today shows. */
function useListedReadings({ type, readings }: Trend) {
  const { t } = useLingui();
  const section = useCountedSection(readings);
  const latest = useLatestReadings().data ?? [];

  if (readings.length > 0) return section;
  return { title: t`Latest reading`, data: latest.filter((reading) => reading.type === type) };
}

function Disclaimer() {
  const { locale } = useServices();
  return (
    <Text variant="caption" tone="quiet" center>
      {DISCLAIMER[locale.language]}
    </Text>
  );
}

function Shortcuts({ trend: { type, days } }: { trend: Trend }) {
  const { t } = useLingui();
  const router = useRouter();
  const showEarlier = () => router.push({ pathname: '/reading/earlier', params: { type } });

  return (
    <Wrap>
      {type === 'glucose' && <GlucoseUnitChip />}
      <Chip
        icon={Smartphone}
        label={t`Ask for readings`}
        onPress={() => router.push('/reading-prompts')}
      />
      {days === RECENT_DAYS && (
        <Chip icon={History} label={t`Earlier readings`} onPress={showEarlier} />
      )}
    </Wrap>
  );
}
