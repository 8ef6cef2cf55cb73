import type { Appointment } from '@companion/core/appointments';
import { useLingui } from '@lingui/react/macro';
import { useMutation, useQuery } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { useToast } from '@/ui/toast';
import { useAnnouncement } from '@/ui/use-announcement';

import { addToCalendar, findCalendarRecord } from './calendar-events';
import { calendarStatusKey } from './use-calendar-sync';

export function AddToCalendar({ appointment }: { appointment: Appointment }) {
  const { t } = useLingui();
  const toast = useToast();
  const services = useServices();
  const relative = useRelative();
  const status = useQuery({
    queryKey: [...calendarStatusKey, appointment.id],
    queryFn: async () => ({
      wasAdded: (await findCalendarRecord(services, appointment)) !== undefined,
      isAllowed: (await services.calendar.permission()) === 'granted',
    }),
  });
  const adding = useMutation({
    // Two quick presses take turns, so the second finds the first one's event.
    scope: { id: 'calendar' },
    mutationFn: () => addToCalendar(services, appointment, relative),
    onSuccess: async (outcome) => {
      await status.refetch();
      if (outcome === 'added') toast(t`Added to your calendar`);
    },
  });

  if (!status.data) return null;
  const { wasAdded, isAllowed } = status.data;
  const isRefused = !isAllowed && (wasAdded || adding.data === 'refused');

  return (
    <>
      {wasAdded && isAllowed && (
        <Banner tone="success" text={t`In your calendar. Changes made here update it.`} />
      )}
      {isRefused && <NoAccess />}
      {adding.data === 'noCalendar' && (
        <ErrorBanner
          error={t`This phone has no calendar to add to. Set one up in your calendar app. The appointment is still saved here.`}
        />
      )}
      <ErrorBanner error={adding.error} />
      <Button
        variant={wasAdded ? 'secondary' : 'primary'}
        icon={CalendarPlus}
        label={wasAdded ? t`Add to calendar again` : t`Add to calendar`}
        busy={adding.isPending}
        onPress={() => adding.mutate()}
      />
    </>
  );
}

function NoAccess() {
  const { t } = useLingui();
  const { links } = useServices();
  const title = t`No access to your calendar`;
  useAnnouncement(title);

  return (
    <Banner
      tone="warning"
      title={title}
      text={t`The appointment is still saved here. To add or update it in your calendar, allow full access in Settings.`}
    >
      <Button variant="secondary" label={t`Open Settings`} onPress={links.openSettings} />
    </Banner>
  );
}
