import type { Appointment } from '@companion/core/appointments';
import { localDateOf, weekdayOf } from '@companion/core/calendar';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { useRelative } from '@/features/relatives/current-relative';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

import { AddToCalendar } from './add-to-calendar';
import { DeleteAppointment } from './delete-appointment';
import { durationInWords } from './duration-in-words';
import { OpenedAppointment } from './opened-appointment';

export function AppointmentScreen() {
  const { t } = useLingui();
  const router = useRouter();

  return (
    <OpenedAppointment title={t`Appointment`}>
      {(appointment, query) => (
        <Screen title={t`Appointment`} query={query}>
          <Details {...appointment} />
          {!!appointment.notes && (
            <Card style={styles.notes}>
              <Text variant="heading">{t`Notes`}</Text>
              <Text selectable>{appointment.notes}</Text>
            </Card>
          )}
          <AddToCalendar appointment={appointment} />
          <Button
            variant="secondary"
            icon={Pencil}
            label={t`Edit`}
            onPress={() => router.push(`/appointment/${appointment.id}/edit`)}
          />
          <DeleteAppointment appointment={appointment} />
        </Screen>
      )}
    </OpenedAppointment>
  );
}

function Details({ title, place, startAt, durationMin }: Appointment) {
  const { i18n } = useLingui();
  const { timeZone } = useRelative();
  const format = useFormat(timeZone);
  const zoneHint = useZoneHint();
  const date = localDateOf(startAt, timeZone);

  return (
    <Card>
      <Text variant="title">{title}</Text>
      <Fact icon={CalendarDays} text={`${format.weekday(weekdayOf(date))}, ${format.date(date)}`} />
      <Fact icon={Clock} text={`${format.time(startAt)} · ${durationInWords(durationMin, i18n)}`} />
      {!!place && <Fact icon={MapPin} text={place} />}
      {!!zoneHint && (
        <Text variant="detail" tone="quiet">
          {zoneHint}
        </Text>
      )}
    </Card>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} tone="quiet" />
      <Text selectable style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  factText: { flex: 1 },
});
