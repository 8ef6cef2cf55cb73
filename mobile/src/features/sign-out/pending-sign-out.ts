import { useEffect } from 'react';

import { ApiError, hasCode } from '@/api/api-error';
import { createApi, noAnswer } from '@/api/client';
import { useSession } from '@/api/session';
import { useServices, type Services } from '@/device/services';

// The server pushes to this phone until it hears of the sign-out. So the session's token is set
// aside, where nothing else reads it, until the server has been told.
const TOKENS_KEY = 'signedOutTokens';

async function pendingTokens({ secureStore }: Services): Promise<string[]> {
  return (await secureStore.get(TOKENS_KEY))?.split(' ') ?? [];
}

export async function beginSignOut(services: Services, token: string): Promise<void> {
  const tokens = [...(await pendingTokens(services)), token];
  await services.secureStore.set(TOKENS_KEY, tokens.join(' '));
}

/** Says whether the server now knows of every sign-out on this phone. */
export async function finishSignOut(services: Services): Promise<boolean> {
  const [token] = await pendingTokens(services);
  if (!token) return true;
  if (!(await tellServer(services, token))) return false;

  const others = (await pendingTokens(services)).filter((other) => other !== token);
  if (others.length > 0) await services.secureStore.set(TOKENS_KEY, others.join(' '));
  else await services.secureStore.remove(TOKENS_KEY);
  return finishSignOut(services);
}

async function tellServer({ server, network }: Services, token: string): Promise<boolean> {
  try {
    const api = createApi({ server, network, token });
    await api.post('/auth/logout', noAnswer, {}, { repeatable: true });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return hasCode(error, 'signed_out');
  }
}

/** Tries again at each launch, sign-in, return to the app and return of the network. */
export function useFinishSignOut(): void {
  const services = useServices();
  const { kind } = useSession();

  useEffect(() => {
    const finishIf = (isBack: boolean) => {
      if (isBack) finishSignOut(services).catch(services.crashReports.reportError);
    };
    finishIf(true);
    const stops = [services.appState.onChange(finishIf), services.network.onChange(finishIf)];
    return () => stops.forEach((stop) => stop());
  }, [kind, services]);
}
