import { isComing } from '@companion/core/appointments';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';

import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import type { AddAction } from '@/ui/add-button';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { TabScreen } from '@/ui/tab-screen';
import { useNow } from '@/ui/use-now';

import { AppointmentRow } from './appointment-row';
import { useAppointments } from './queries';

export function AppointmentsScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Appointments`}>
      <Appointments />
    </HealthGate>
  );
}

function Appointments() {
  const { t } = useLingui();
  const router = useRouter();
  const now = useNow();
  const zoneHint = useZoneHint();
  const query = useAppointments();
  const all = query.data ?? [];
  const coming = all.filter((appointment) => isComing(appointment, now));
  const past = all.filter((appointment) => !isComing(appointment, now)).reverse();
  const add = { label: t`Add an appointment`, onPress: () => router.push('/appointment/new') };

  return (
    <TabScreen
      title={t`Appointments`}
      subtitle={zoneHint}
      trailing={<RelativeSwitch />}
      add={all.length > 0 ? add : undefined}
      query={query}
      list={{
        sections: [
          { title: t({ message: 'Coming', context: 'appointments' }), data: coming },
          { title: t({ message: 'Past', context: 'appointments' }), data: past },
        ],
        keyOf: ({ id }) => id,
        renderRow: (appointment) => <AppointmentRow appointment={appointment} now={now} />,
      }}
    >
      <Loaded query={query}>{() => all.length === 0 && <NoAppointments add={add} />}</Loaded>
      {past.length > 0 && coming.length === 0 && (
        <Banner text={t`No appointments are coming up.`} />
      )}
    </TabScreen>
  );
}

function NoAppointments({ add }: { add: AddAction }) {
  const { t } = useLingui();
  const name = useRelative().displayName;
  return (
    <EmptyState
      icon={CalendarDays}
      title={t`No appointments yet`}
      text={t`${name}'s phone shows each appointment on its day, with a reminder the evening before.`}
    >
      <Button icon={Plus} {...add} />
    </EmptyState>
  );
}
