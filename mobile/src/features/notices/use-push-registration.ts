import { MINUTE } from '@companion/core/durations';
import type { PushRegistration } from '@companion/core/notices';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { noAnswer, type Api } from '@/api/client';
import { useApi } from '@/api/use-api';
import { useServices, type Services } from '@/device/services';

export type PushState = 'ready' | 'askable' | 'blocked' | 'noToken';

/** Tells the server where to push. Like any query, it runs again on each return to the app. */
export function usePushRegistration() {
  const api = useApi();
  const services = useServices();
  return useQuery({
    queryKey: ['pushRegistration'],
    queryFn: () => register(api, services),
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      (state.status === 'error' || state.data === 'noToken') && MINUTE,
  });
}

async function register(api: Api, { push, locale }: Services): Promise<PushState> {
  const permission = await push.permission();
  const { token } = await push.token();
  const registration: PushRegistration = {
    token,
    language: locale.language,
    timeZone: locale.timeZone,
    twelveHourClock: !locale.uses24HourClock,
  };
  await api.put('/push-registration', noAnswer, registration);

  if (permission !== 'granted') return permission;
  return token ? 'ready' : 'noToken';
}

/** Registers at launch, and again whenever the system replaces the token. */
export function useStayRegistered(): void {
  const { push } = useServices();
  const { refetch } = usePushRegistration();
  useEffect(() => push.onTokenChange(() => void refetch()), [push, refetch]);
}
