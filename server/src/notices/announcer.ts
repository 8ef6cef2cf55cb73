import type { Database } from '../database/database.ts';
import type { Parts } from '../services.ts';
import type { WrittenNotice } from './write-notices.ts';

/** Spreads news of what a transaction did. Call it after the commit; it never waits or throws. */
export interface Announcer {
  /** Sends notices on the live connections, and starts their pushes. */
  notices(written: WrittenNotice[]): void;
  /** Makes the open apps of a relative's caregivers refetch, and wakes a phone that is owed it. */
  changed(relativeId: string): void;
  /** These caregivers gained or lost a relative, a session or their consent. */
  accessChanged(caregiverIds: string[]): void;
  close(): Promise<void>;
}

export function createAnnouncer({ jobs }: Parts & { db: Database }): Announcer {
  return {
    notices: () => jobs.start('sendPushes'),
    changed: () => jobs.start('sendPushes'),
    accessChanged: () => jobs.start('sendPushes'),
    close: async () => {},
  };
}
