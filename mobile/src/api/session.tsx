import type { QueryClient } from '@tanstack/react-query';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { useServices, type Services } from '@/device/services';
import { forgetSessionValues, readValue, WAS_LINKED_KEY } from '@/storage/key-values';
import { openStorage } from '@/storage/open-storage';
import { readSession, storeSession, type Session } from '@/storage/stored-session';

import { createQueryClient, QueryProvider } from './query-provider';
import { restoreCache } from './saved-cache';

export interface OpenSession {
  installId: string;
  session: Session;
  wasLinked: boolean;
  queryClient: QueryClient;
}

interface SessionControls {
  installId: string;
  /** Whether this was a relative's phone until it was unlinked. */
  wasLinked: boolean;
  signIn: (token: string) => Promise<void>;
  becomeRelative: (deviceToken: string) => Promise<void>;
  /** Makes this a visitor's phone again, with no token and nothing cached. */
  end: () => Promise<void>;
  /** Ends the session unless it has moved on to another token since this one was refused. */
  expire: (token: string) => Promise<void>;
  /** Catches up with a session that was changed outside React, as by a sync. */
  reopen: () => Promise<void>;
}

/** Each session gets a cache of its own, so no answer can reach the phone's next user. */
export async function openSession(services: Services): Promise<OpenSession> {
  const stored = await openStorage(services);
  const queryClient = createQueryClient();
  if (stored.session.kind === 'caregiver') {
    await restoreCache(queryClient, services.database).catch(services.crashReports.reportError);
  }
  const wasLinked = (await readValue(services.database, WAS_LINKED_KEY)) !== null;
  return { ...stored, wasLinked, queryClient };
}

const SessionContext = createContext<(Session & SessionControls) | null>(null);

export function SessionProvider(props: { atLaunch: OpenSession; children: ReactNode }) {
  const services = useServices();
  const [open, setOpen] = useState(props.atLaunch);

  const value = useMemo(() => {
    const reopen = async () => setOpen(await openSession(services));

    async function changeTo(session: Session) {
      await forgetSessionValues(services.database);
      await storeSession(services.secureStore, session);
      await reopen();
    }

    const controls: SessionControls = {
      installId: open.installId,
      wasLinked: open.wasLinked,
      reopen,
      async signIn(token) {
        const session = { kind: 'caregiver', token } as const;
        if (open.session.kind !== 'caregiver') return changeTo(session);
        await storeSession(services.secureStore, session);
        setOpen({ ...open, session });
      },
      becomeRelative: (deviceToken) => changeTo({ kind: 'relative', deviceToken }),
      end: () => changeTo({ kind: 'visitor' }),
      async expire(token) {
        const stored = await readSession(services.secureStore);
        if (stored.kind === 'caregiver' && stored.token === token) await controls.end();
      },
    };
    return { ...open.session, ...controls };
  }, [open, services]);

  return (
    <SessionContext value={value}>
      <QueryProvider client={open.queryClient} isSaved={value.kind === 'caregiver'}>
        {props.children}
      </QueryProvider>
    </SessionContext>
  );
}

export function useSession(): Session & SessionControls {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it.');
  return session;
}
