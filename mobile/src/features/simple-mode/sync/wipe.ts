import type { Services } from '@/device/services';
import { WAS_LINKED_KEY, writeValue } from '@/storage/key-values';
import { storeSession } from '@/storage/stored-session';

import { dropCopy } from './phone-copy';

/** The token goes late, so that a phone killed halfway is refused again and finishes the job. */
export async function wipe(services: Services, rebuildReminders: () => Promise<unknown>) {
  await services.database.transaction(async (sql) => {
    await dropCopy(sql);
    await writeValue(sql, WAS_LINKED_KEY, 'true');
  });
  await rebuildReminders();
  await storeSession(services.secureStore, { kind: 'visitor' });
  await services.backgroundSync.unregister().catch(services.crashReports.reportError);
}
