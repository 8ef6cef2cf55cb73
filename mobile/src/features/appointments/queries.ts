import {
  appointmentSchema,
  type Appointment,
  type AppointmentInput,
} from '@companion/core/appointments';
import { addDays, localDateOf } from '@companion/core/calendar';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Api } from '@/api/client';
import { relativeKey, useRefreshRelative } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';

const appointmentsKey = (relativeId: string) => relativeKey(relativeId, 'appointments');

export function fetchAppointments(api: Api, query: { relativeId: string; from?: string }) {
  return api.get('/appointments', appointmentSchema.array(), query);
}

export function useAppointments() {
  const api = useApi();
  const relativeId = useRelative().id;
  return useQuery({
    queryKey: appointmentsKey(relativeId),
    queryFn: () => fetchAppointments(api, { relativeId }),
  });
}

/** From yesterday on, since one that began then may not have ended. */
export function useRecentAndComingAppointments() {
  const api = useApi();
  const { clock } = useServices();
  const { id: relativeId, timeZone } = useRelative();
  return useQuery({
    queryKey: relativeKey(relativeId, 'comingAppointments'),
    queryFn: () =>
      fetchAppointments(api, { relativeId, from: addDays(localDateOf(clock.now(), timeZone), -1) }),
  });
}

export function useSaveAppointment() {
  const api = useApi();
  const showChange = useShowChange();
  const put = (input: AppointmentInput & { id: string }) =>
    api.put(`/appointments/${input.id}`, appointmentSchema, input);

  async function create(input: AppointmentInput & { id: string }) {
    const saved = await api.post('/appointments', appointmentSchema, input);
    // An earlier try may have arrived though its answer was lost, and the form has changed since.
    const isAsTyped = JSON.stringify(saved) === JSON.stringify(appointmentSchema.parse(input));
    return isAsTyped ? saved : put(input);
  }

  return async (input: AppointmentInput & { id: string }, { isNew }: { isNew: boolean }) => {
    const saved = await (isNew ? create(input) : put(input));
    showChange((all) => [...all.filter(({ id }) => id !== saved.id), saved]);
  };
}

export function useDeleteAppointment({ id }: Appointment, onDeleted: () => void) {
  const api = useApi();
  const showChange = useShowChange();
  return useMutation({
    mutationFn: () => api.delete(`/appointments/${id}`),
    onSuccess: () => {
      onDeleted();
      showChange((all) => all.filter((appointment) => appointment.id !== id));
    },
  });
}

/** Puts a saved change in the list at once, and then fetches all that depends on it. */
function useShowChange() {
  const queryClient = useQueryClient();
  const refreshRelative = useRefreshRelative();
  const relativeId = useRelative().id;

  return (change: (all: Appointment[]) => Appointment[]) => {
    queryClient.setQueryData<Appointment[]>(appointmentsKey(relativeId), (all = []) =>
      change(all).sort((a, b) => a.startAt.localeCompare(b.startAt)),
    );
    void refreshRelative(relativeId);
  };
}
