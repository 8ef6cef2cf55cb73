import { useMutation, useQuery } from '@tanstack/react-query';

import type { Reminders } from '@/device/reminders';
import { useServices } from '@/device/services';

import type { LinkedPhone } from '../sync/linked-phone';

/** What stands between this phone and ringing on time. */
export type Obstacle = 'askable' | 'blocked' | 'inexact';

/** Queries are read again when the app comes to the front, so a change in Settings is noticed. */
export function useReminderAccess(phone: LinkedPhone) {
  const { crashReports, links, reminders } = useServices();
  const obstacle = useQuery({
    queryKey: ['reminderAccess'],
    queryFn: () => findObstacle(reminders),
  });

  const remedies: Record<Obstacle, () => Promise<unknown>> = {
    askable: reminders.requestPermission,
    blocked: links.openSettings,
    inexact: reminders.requestExactAlarms,
  };
  const overcome = useMutation({
    mutationFn: async (found: Obstacle) => {
      await remedies[found]();
      await Promise.all([obstacle.refetch(), phone.refresh(), phone.reportPushToken()]);
    },
    onError: (error) => crashReports.reportError(error),
  });

  return { obstacle: obstacle.data, overcome: overcome.mutate };
}

async function findObstacle(reminders: Reminders): Promise<Obstacle | null> {
  const permission = await reminders.permission();
  if (permission !== 'granted') return permission;
  return (await reminders.exactAlarmsAllowed()) ? null : 'inexact';
}
