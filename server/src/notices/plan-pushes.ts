import type { NoticeType } from '@companion/core/notices';

import { describeNotice, isNews } from './describe-notice.ts';
import type { PushFacts } from './push-facts.ts';
import type { Push, PushStyle } from './push-sender.ts';

const STYLES: Record<NoticeType, PushStyle> = {
  dose_missed: 'alert',
  taken_off_plan: 'alert',
  phone_silent: 'alert',
  dose_due: 'reminder',
  dose_taken: 'quiet',
  refill_due: 'quiet',
};

/** Notices that go out as one push, which has the words of the latest. */
interface Bundle {
  earliest: PushFacts;
  latest: PushFacts;
  noticeIds: number[];
}

/** Turns notices, in the order of their dose times, into the fewest pushes that say it all. */
export function planPushes(notices: PushFacts[], now: string) {
  const bundles = new Map<string, Bundle>();
  for (const notice of notices.filter(deservesPush)) {
    const subject = notice.type === 'dose_missed' ? notice.relativeId : collapseKeyOf(notice);
    const key = `${notice.target} ${subject}`;
    const bundle = bundles.get(key) ?? { earliest: notice, latest: notice, noticeIds: [] };
    if (bundle.latest.type !== 'taken_off_plan') bundle.latest = notice;
    bundle.noticeIds.push(notice.id);
    bundles.set(key, bundle);
  }
  return [...bundles.values()].map((bundle) => ({
    noticeIds: bundle.noticeIds,
    push: pushOf(bundle, now),
  }));
}

function deservesPush(notice: PushFacts): boolean {
  // A "Missed" on the phone is replaced even for one who muted "Taken", and never too early.
  if (notice.type === 'dose_taken' && notice.followsMissed) return !notice.othersAreOpen;
  return isNews(notice);
}

function collapseKeyOf(notice: PushFacts): string {
  const { type, relativeId, doseId, scheduledAt } = notice;
  if (!doseId || !scheduledAt) return `${relativeId}-${type}`;
  const replacesMissed = notice.followsMissed && !notice.othersAreOpen;
  if (type === 'taken_off_plan' && !replacesMissed) return `${doseId}-${type}`;
  return `${relativeId}-${scheduledAt}`;
}

function pushOf({ earliest, latest }: Bundle, now: string): Push {
  const { target, tokens, type, relativeId } = latest;
  const earlierToo = earliest.scheduledAt !== latest.scheduledAt;
  const { title, body, data } = describeNotice({ ...latest, earlierToo }, now);
  // One late tap must not replace a push that stands for several dose times.
  const collapseKey = earlierToo ? `${relativeId}-${type}` : collapseKeyOf(latest);
  return { target, tokens, title, body, data, style: STYLES[type], collapseKey };
}
