import { ApiError, hasCode } from '@/api/api-error';
import { createApi, type Api } from '@/api/client';
import type { Services } from '@/device/services';
import { openStorage } from '@/storage/open-storage';

import { setReminders } from '../reminders/set-reminders';
import { fetchPlan } from './fetch-plan';
import { oneAtATime } from './one-at-a-time';
import { queue, type Entry } from './outbox';
import { createPhoneState, readCurrentPlan } from './phone-state';
import { sendOutbox } from './send-outbox';
import { sendReport } from './send-report';
import { wipe } from './wipe';

export type LinkedPhone = ReturnType<typeof createLinkedPhone>;

const phones = new WeakMap<Services, LinkedPhone>();

/** The screen and the background tasks share one, so that their syncs take turns. */
export function linkedPhoneOf(services: Services): LinkedPhone {
  const phone = phones.get(services) ?? createLinkedPhone(services);
  phones.set(services, phone);
  return phone;
}

function createLinkedPhone(services: Services) {
  const { clock, crashReports, database, network, push, server } = services;
  const state = createPhoneState();
  let pushToken: string | null = null;
  let isRevoked = false;

  const showPlan = async () => state.change({ plan: await readCurrentPlan(database) });
  const rebuildReminders = oneAtATime(async () =>
    setReminders(services, await readCurrentPlan(database)),
  );

  const sync = oneAtATime(async (): Promise<void> => {
    const { session } = await openStorage(services);
    if (session.kind !== 'relative' || state.get().isWiped) return;
    if (!isRevoked) await exchange(createApi({ server, network, token: session.deviceToken }));
    if (!isRevoked) return;
    await wipe(services, rebuildReminders);
    phones.delete(services);
    state.change({ plan: undefined, isWiped: true });
  });

  async function exchange(api: Api) {
    try {
      await sendOutbox(api, database);
      state.change({ clockAheadBy: await fetchPlan(api, services) });
      await showPlan();
      await sendReport(api, services, { ...(await rebuildReminders()), pushToken });
      state.change({ isOutOfReach: false });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isRevoked ||= hasCode(error, 'device_revoked');
      state.change({ isOutOfReach: !isRevoked, clockAheadBy: 0 });
      await rebuildReminders();
    }
  }

  /** The screen and the reminders are brought up to date without waiting for the network. */
  async function refresh() {
    await showPlan();
    rebuildReminders().catch(crashReports.reportError);
    sync().catch(crashReports.reportError);
  }

  return {
    state,
    sync,
    refresh,
    /** Once this resolves, the entry outlives the app. */
    async record(entry: Entry) {
      await queue(database, entry, clock.now().toISOString());
      await refresh();
    },
    async reportPushToken() {
      const { token } = await push.token();
      if (token === null || token === pushToken) return;
      pushToken = token;
      await sync();
    },
    /** For a phone that the server has just agreed to unlink. */
    unlink() {
      isRevoked = true;
      return sync();
    },
  };
}
