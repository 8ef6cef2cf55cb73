import { localDateOf } from '@companion/core/calendar';
import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';

import { NextAppointment } from '@/features/appointments/next-appointment';
import { useRecentDoses } from '@/features/doses/queries';
import { HoldBanner } from '@/features/medications/hold';
import { NoMedications } from '@/features/medications/no-medications';
import { useMedications } from '@/features/medications/queries';
import { HealthGate } from '@/features/navigation/health-gate';
import { NotificationsBanner } from '@/features/notices/notifications-banner';
import { UnseenAlerts } from '@/features/notices/unseen-alerts';
import { PhoneWatch } from '@/features/phone-watch/phone-watch';
import { LatestReadings } from '@/features/readings/latest-readings';
import { useRelative } from '@/features/relatives/current-relative';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { Loaded } from '@/ui/loaded';
import { TabScreen } from '@/ui/tab-screen';
import { useFormat } from '@/ui/use-format';
import { useNow } from '@/ui/use-now';

import { DayDoses } from './day-doses';
import { isOutdated, recentlyMissed } from './verdict';
import { VerdictBanner } from './verdict-banner';

export function TodayScreen() {
  const { t } = useLingui();

  return (
    <HealthGate title={t`Today`}>
      <Today />
    </HealthGate>
  );
}

function Today() {
  const { t } = useLingui();
  const now = useNow();
  const today = localDateOf(now, useRelative().timeZone);
  const subtitle = useDateLine(now);
  const query = useRecentDoses();
  const { data: recent, refetch } = query;
  const isEmpty = useMedications().data?.length === 0 && !recent?.doses.length;
  // Then every lesser banner gives way, so that the doses stay on the first screenful.
  const hasMissed = !!recent && recentlyMissed(recent, now).length > 0;

  const needsNews = recent !== undefined && isOutdated(recent, { now, today });
  useEffect(() => {
    if (needsNews) void refetch({ cancelRefetch: false });
  }, [needsNews, now, refetch]);

  return (
    <TabScreen title={t`Today`} subtitle={subtitle} trailing={<RelativeSwitch />} query={query}>
      {recent && !isEmpty && (
        <VerdictBanner query={query} recent={recent} now={now} today={today} />
      )}
      <HoldBanner />
      <UnseenAlerts folded={hasMissed} />
      <PhoneWatch folded={hasMissed} />
      {!hasMissed && <NotificationsBanner />}
      {isEmpty ? (
        <NoMedications />
      ) : (
        <Loaded query={query}>
          {(loaded) => <DayDoses recent={loaded} now={now} today={today} />}
        </Loaded>
      )}
      {hasMissed && <NotificationsBanner />}
      <NextAppointment />
      <LatestReadings />
    </TabScreen>
  );
}

/** The relative's date and, if their clocks differ from the caregiver's, their time. */
function useDateLine(now: Date): string {
  const { t } = useLingui();
  const format = useFormat(useRelative().timeZone);
  const isElsewhere = useZoneHint() !== undefined;
  const date = format.longDate(now);
  const time = format.time(now);
  const city = format.city();

  return isElsewhere ? t`${date} · ${time} in ${city}` : date;
}
