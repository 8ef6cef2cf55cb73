import type { Services } from '@/device/services';

import { INSTALL_ID_KEY, readValue, writeValue } from './key-values';
import { migrate } from './migrations';
import { readSession, storeSession, type Session } from './stored-session';

type StorageServices = Pick<Services, 'database' | 'secureStore' | 'newId'>;

/** Comes before any other use of the database, in a background task too. Safe to repeat. */
export async function openStorage(
  services: StorageServices,
): Promise<{ installId: string; session: Session }> {
  await migrate(services.database);
  const installId = await identifyInstall(services);
  return { installId, session: await readSession(services.secureStore) };
}

function identifyInstall({ database, secureStore, newId }: StorageServices): Promise<string> {
  return database.transaction(async (sql) => {
    const known = await readValue(sql, INSTALL_ID_KEY);
    if (known !== null) return known;

    // The iOS keychain outlives an uninstall, so it may hold an earlier install's tokens.
    await storeSession(secureStore, { kind: 'visitor' });
    const installId = newId();
    await writeValue(sql, INSTALL_ID_KEY, installId);
    return installId;
  });
}
