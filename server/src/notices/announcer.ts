import { type News, openNewsChannel } from '../live/news-channel.ts';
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
  /** Hears what any server process announces. */
  onNews(hear: (news: News[]) => void): void;
  close(): Promise<void>;
}

export function createAnnouncer({ config, log, jobs }: Parts): Announcer {
  const hearers: ((news: News[]) => void)[] = [];
  const channel = openNewsChannel(config, log, (news) => hearers.forEach((hear) => hear(news)));

  return {
    notices(written) {
      for (const { id, recipient } of written) channel.publish({ kind: 'notice', id, recipient });
      if (written.length > 0) jobs.start('sendPushes');
    },
    changed(relativeId) {
      channel.publish({ kind: 'changed', relativeId });
      jobs.start('sendPushes');
    },
    accessChanged(caregiverIds) {
      for (const caregiverId of caregiverIds) channel.publish({ kind: 'access', caregiverId });
    },
    onNews: (hear) => void hearers.push(hear),
    close: () => channel.close(),
  };
}
