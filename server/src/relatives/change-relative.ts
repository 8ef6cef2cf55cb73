import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';

/**
 * Runs a change to a relative's phone, codes or circle, one at a time, and then tells their
 * caregivers. `work` checks access itself, and so sees a removal that it had to wait for.
 */
export async function changeRelative<Result>(
  services: Services,
  relativeId: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const result = await services.db.transaction().execute(async (db) => {
    await db
      .selectFrom('relatives')
      .select('id')
      .where('id', '=', relativeId)
      .forNoKeyUpdate()
      .execute();
    return work(db);
  });
  services.announcer.changed(relativeId);
  return result;
}
