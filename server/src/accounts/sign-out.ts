import type { Caregiver } from '../callers.ts';
import type { Services } from '../services.ts';

export async function signOut(services: Services, { id, sessionId }: Caregiver): Promise<void> {
  await services.db.transaction().execute(async (db) => {
    await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  });
  services.announcer.accessChanged([id]);
}
