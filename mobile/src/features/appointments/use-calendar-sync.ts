import type { Relative } from '@companion/core/relatives';
import { useQueries, useQueryClient } from '@tanstack/react-query';

import { relativeKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { useRelatives } from '@/features/relatives/queries';

import { calendarRecordsOf, removeEvent, updateEvent } from './calendar-events';
import { fetchAppointments } from './queries';

export const calendarStatusKey = ['calendarStatus'] as const;

/**
 * Keeps the phone's calendar in step with every relative's appointments, whoever changes them. As a
 * query about each relative, it runs again whenever their records are refreshed.
 */
export function useCalendarSync(): void {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();

  async function sync(relative: Relative, signal: AbortSignal) {
    // Read before the fetch, so that an appointment absent from the answer is deleted, not just new.
    const records = await calendarRecordsOf(services, relative.id);
    if (records.length === 0 || (await services.calendar.permission()) !== 'granted') return;
    const appointments = await fetchAppointments(api, { relativeId: relative.id });

    for (const record of records) {
      if (signal.aborted) return;
      const appointment = appointments.find(({ id }) => id === record.appointmentId);
      const change = appointment
        ? updateEvent(services, record, { appointment, relative })
        : removeEvent(services, record);
      await change.catch(services.crashReports.reportError);
    }
    await queryClient.invalidateQueries({ queryKey: calendarStatusKey });
  }

  useQueries({
    queries: (useRelatives().data ?? []).map((relative) => ({
      queryKey: relativeKey(relative.id, 'calendarSync'),
      queryFn: ({ signal }: { signal: AbortSignal }) => sync(relative, signal).then(() => null),
    })),
  });
}
