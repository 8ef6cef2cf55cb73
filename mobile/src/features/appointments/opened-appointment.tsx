import type { Appointment } from '@companion/core/appointments';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { HealthGate } from '@/features/navigation/health-gate';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Loading } from '@/ui/loading';
import type { QueryFreshness } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';

import { useAppointments } from './queries';

interface Props {
  title: string;
  children: (appointment: Appointment, query: QueryFreshness) => ReactNode;
}

/** Finds the appointment that the route names, or else says why it can't. */
export function OpenedAppointment(props: Props) {
  return (
    <HealthGate title={props.title} pushed>
      <Find {...props} />
    </HealthGate>
  );
}

function Find({ title, children }: Props) {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAppointments();
  const appointment = query.data?.find((each) => each.id === id);

  if (appointment) return children(appointment, query);
  return (
    <Screen title={title} query={query}>
      <Loaded query={query}>
        {() =>
          query.isFetching ? (
            <Loading />
          ) : (
            <EmptyState
              icon={CalendarX}
              tone="neutral"
              title={t`This appointment isn't here`}
              text={t`Another caregiver may have deleted it.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
