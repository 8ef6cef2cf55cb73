import { useMemo } from 'react';

import { useServices } from '@/device/services';

import { createApi, type Api } from './client';
import { useSession } from './session';

/** The API as whoever uses this phone. */
export function useApi(): Api {
  const { server, network, crashReports } = useServices();
  const session = useSession();

  return useMemo(() => {
    switch (session.kind) {
      case 'visitor':
        return createApi({ server, network });
      case 'relative':
        return createApi({ server, network, token: session.deviceToken });
      case 'caregiver':
        return createApi({
          server,
          network,
          token: session.token,
          onTokenRefused: () => void session.expire(session.token).catch(crashReports.reportError),
        });
    }
  }, [server, network, crashReports, session]);
}
