import { SECOND } from '@companion/core/durations';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/device/services';

import { keepCacheSaved } from './saved-cache';

export function createQueryClient(): QueryClient {
  // The API client does the retrying. Offline, a call fails at once and says so instead of waiting.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: SECOND },
    },
  });
}

interface Props {
  client: QueryClient;
  isSaved: boolean;
  children: ReactNode;
}

export function QueryProvider({ client, isSaved, children }: Props) {
  const { appState, database, network } = useServices();

  useEffect(() => {
    if (isSaved) return keepCacheSaved(client, database);
  }, [client, database, isSaved]);

  useEffect(() => {
    const refreshIf = (isBack: boolean) => {
      if (isBack) void client.invalidateQueries();
    };
    const stops = [appState.onChange(refreshIf), network.onChange(refreshIf)];
    return () => stops.forEach((stop) => stop());
  }, [appState, client, network]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
